import Constants from 'expo-constants';
import { EmergencyBanner } from '@/app/components/feedback/EmergencyBanner';
import { Notice } from '@/app/components/feedback/Notice';
import { Screen } from '@/app/components/layout/Screen';
import { Section } from '@/app/components/layout/Section';
import { Text } from '@/app/components/text/Text';

const TOPICS = {
  'What it is for':
    'Information and education. It does not diagnose, prescribe or dispense, and it does not replace your own doctor or pharmacist.',
  'Where answers come from':
    'Words in quotation marks are an official US drug label’s own. Anything marked as our summary is not. Each source names its label and links to it on DailyMed.',
  'What it does not know':
    'A medicine that was not recognized is shown as not checked. Finding nothing does not mean that something is safe.',
  'Who sees your record':
    'It is kept on this app’s server and on this device. A verified pharmacist sees it when a question goes to the queue, and each look is logged.',
};

export function About() {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About and disclaimer" subtitle={version && `Version ${version}`}>
      <Notice
        tone="moderate"
        title="No clinician has reviewed it"
        message="The app’s drug knowledge was written by an AI model, from official labels and references. It can be wrong or miss things."
      />
      {Object.entries(TOPICS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
      <EmergencyBanner />
    </Screen>
  );
}
