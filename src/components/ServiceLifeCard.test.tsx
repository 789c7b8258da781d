import { render, screen } from '@testing-library/react-native';

import { createUsedDuty } from '../../test/fixtures/duty';
import { assessServiceLife } from '../utils/serviceLife/serviceLifeAssessment';
import { ServiceLifeCard } from './ServiceLifeCard';

const usage = { runSeconds: 0, runCount: 0, powerOnSeconds: 0, loadBins: [] };

it.each([
  [300, /^Service life61% · 3,900 h left$/],
  [720, /8% · 540 h left.*Below 10%/],
  [800, /0% · 0 h left.*General overhaul due.*100 h over/],
])('shows %p used full-load hours of 787.5 as %p', (usedFullLoadH, expectedPattern) => {
  const assessment = assessServiceLife(createUsedDuty(usedFullLoadH), usage, 0);

  render(<ServiceLifeCard assessment={assessment} isLoading={false} onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveTextContent(expectedPattern);
});

it('shows no bar without data', () => {
  render(<ServiceLifeCard assessment={null} isLoading={false} onPress={jest.fn()} />);

  expect(screen.getByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
