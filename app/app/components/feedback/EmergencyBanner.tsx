import { openURL } from 'expo-linking';
import { useState } from 'react';
import { View } from 'react-native';
import { Phone } from 'react-native-feather';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';

export interface EmergencyCall {
  label: string;
  number: string;
}

interface EmergencyBannerProps {
  /** With a message it is the full alert for a danger that was spotted; without, the standing one-line reminder. */
  message?: string;
  title?: string;
  calls?: readonly EmergencyCall[];
}

export function EmergencyBanner({
  message,
  title = message ? 'Get emergency help now' : 'Emergency?',
  calls = [{ label: 'Call 911', number: '911' }],
}: EmergencyBannerProps) {
  const [undialed, setUndialed] = useState<string>();
  const dial = (number: string) =>
    openURL(`tel:${number.replace(/\D/g, '')}`).catch(() => setUndialed(number));
  const layout = message ? 'p-inset' : 'flex-row flex-wrap items-center p-1.5';

  return (
    <View role={message ? 'alert' : undefined} className={`gap-item rounded-tile bg-emergency ${layout}`}>
      <Text
        variant={message ? 'section' : 'strong'}
        tone="white"
        className={message ? '' : 'grow-[99] pl-item'}
      >
        {title}
      </Text>
      {calls.map(({ label, number }) => (
        <Button
          key={number}
          label={label}
          icon={Phone}
          variant="emergency"
          small={!message}
          className={message ? '' : 'grow'}
          onPress={() => dial(number)}
        />
      ))}
      {undialed ? (
        <Text tone="white">This device cannot place calls. Dial {undialed} from a phone.</Text>
      ) : null}
      {/* After the buttons, so that at a large text size it cannot push them off the screen. */}
      {message ? <Text tone="white">{message}</Text> : null}
    </View>
  );
}
