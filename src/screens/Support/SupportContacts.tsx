import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useServices } from '../../services/ServicesContext';

const contactLinks = [
  {
    field: 'phone',
    title: 'Call',
    icon: Phone,
    // In "+44 (0)20 …" the zero is dialled only within that country.
    createUrl: (phone: string) =>
      `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '')}`,
  },
  { field: 'email', title: 'Email', icon: Mail, createUrl: (email: string) => `mailto:${email}` },
  {
    field: 'website',
    title: 'Website',
    icon: Globe,
    createUrl: (website: string) => (/^https?:/i.test(website) ? website : `https://${website}`),
  },
] as const;

const noInternetNote = 'The module’s Wi-Fi has no internet. Disconnect to send an email.';

/** A zero-width space lets an email address wrap after its "@" instead of inside a word. */
const insertBreakOpportunity = (text: string) => text.replace('@', '@\u200B');

/** The contact fields that the app's configuration sets. */
export function SupportContacts({ isConnected }: { isConnected: boolean }) {
  const { config, system } = useServices().adapters;
  const { support } = config;
  const opening = useMutation({ mutationFn: (url: string) => system.openUrl(url) });

  const linkRows = contactLinks.flatMap(({ field, createUrl, ...rowProps }) => {
    const text = support[field];
    if (!text) return [];
    const openLink = () => opening.mutate(createUrl(text));
    return (
      <ListRow
        key={field}
        {...rowProps}
        tone="accent"
        subtitle={insertBreakOpportunity(text)}
        onPress={openLink}
      />
    );
  });

  if (linkRows.length === 0 && !support.hours) {
    return <Notice text={`For help, contact ${support.name ?? 'your crane’s service company'}.`} />;
  }
  return (
    <>
      <Section
        title={support.name ?? 'Contact'}
        footnote={isConnected && support.email ? noInternetNote : undefined}
      >
        {linkRows}
        {support.hours ? <ListRow icon={Clock} title="Hours" subtitle={support.hours} /> : null}
      </Section>
      {opening.isError && <Notice tone="fault" text="This phone has no app that can open this." />}
    </>
  );
}
