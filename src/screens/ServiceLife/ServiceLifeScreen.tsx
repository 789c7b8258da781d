import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useLayoutEffect } from 'react';

import { Chip } from '../../components/Chip';
import { CopyNotice } from '../../components/CopyNotice';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { formatClassAndSpectrum, formatHours } from '../../utils/serviceLife/dutyText';
import type { ServiceLifeAssessment } from '../../utils/serviceLife/serviceLifeAssessment';
import {
  describeForecast,
  describeLifeWarning,
  estimateDisclaimer,
  levelTones,
} from '../../utils/serviceLife/serviceLifeText';
import { BaselineSection } from './BaselineSection';
import { LifeRingCard } from './LifeRingCard';
import { LoadBandsCard } from './LoadBandsCard';
import { ServiceLifeLoader, type LoadedServiceLife } from './ServiceLifeLoader';
import { ShareReportButton } from './ShareReportButton';

const savedTexts = {
  dutyData: 'Duty data saved on the crane.',
  baseline: 'Baseline saved on the crane.',
  baselineRemoval: 'Baseline removed.',
};

function OutlookNotice({ assessment }: { assessment: ServiceLifeAssessment }) {
  const warning = describeLifeWarning(assessment);
  if (warning) return <Notice tone={levelTones[assessment.level]} {...warning} />;
  const { forecast } = assessment;
  const tone = forecast.kind === 'insufficientHistory' ? 'neutral' : 'accent';
  return <Notice tone={tone} icon={Calendar} text={describeForecast(forecast)} />;
}

function InputSection({ assessment }: { assessment: ServiceLifeAssessment }) {
  const { formatDateTime, formatMass, formatNumber } = useFormatter();
  const { duty, usage, spectrumFactorKm, calculatedAtMs } = assessment;
  return (
    <Section>
      <ValueRow label="Hoist class" value={formatClassAndSpectrum(duty)} />
      <ValueRow label="Rated load" value={formatMass(duty.ratedLoadKg).text} />
      <ValueRow label="Design life" value={formatHours(duty.designLifeH)} />
      <ValueRow label="Recorded run time" value={formatHours(usage.runSeconds / 3600, 1)} />
      <ValueRow
        label="Load-spectrum factor"
        value={usage.loadBins.length > 0 ? formatNumber(spectrumFactorKm, 3) : null}
      />
      <ValueRow label="Calculated" value={formatDateTime(calculatedAtMs)} />
    </Section>
  );
}

function ServiceLifeView(props: ScreenProps<'ServiceLife'> & { life: LoadedServiceLife }) {
  const { navigation, route, life } = props;
  const { isConnected } = useOpenCrane();
  const savedChange = route.params?.savedChange;
  const confirmRemoval = () => navigation.setParams({ savedChange: 'baselineRemoval' });

  // An earlier confirmation must not appear to belong to a form that was left without saving.
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ savedChange: undefined })),
    [navigation],
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Chip label="Duty data" icon={Pencil} onPress={() => navigation.navigate('DutyData')} />
      ),
    });
  }, [navigation]);

  return (
    <Screen
      toolbar={savedChange && <Notice tone="run" text={savedTexts[savedChange]} />}
      footer={<ShareReportButton />}
    >
      <CopyNotice
        isConnected={isConnected}
        query={{ ...life, data: { copiedAtMs: life.assessment.calculatedAtMs } }}
      />
      <LifeRingCard assessment={life.assessment} />
      <OutlookNotice assessment={life.assessment} />
      <LoadBandsCard loadBins={life.assessment.usage.loadBins} />
      <InputSection assessment={life.assessment} />
      <BaselineSection life={life} onRemoved={confirmRemoval} />
      <Footnote text={estimateDisclaimer} />
    </Screen>
  );
}

export function ServiceLifeScreen(props: ScreenProps<'ServiceLife'>) {
  return (
    <ServiceLifeLoader fallbackFooter={<ShareReportButton variant="secondary" />}>
      {(life) => <ServiceLifeView {...props} life={life} />}
    </ServiceLifeLoader>
  );
}
