import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { WifiOff } from 'react-native-feather';
import { apiErrorOf } from '@/data/api-error';
import { useIsOnline } from '@/data/hooks';
import { useColors } from '@/style/theme';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Notice } from './Notice';

export function LoadingState({ label }: { label: string }) {
  return (
    <View className="items-center gap-item py-section">
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
      <Text tone="muted">{label}</Text>
    </View>
  );
}

interface EmptyStateProps {
  /** A picture of 96 to 150 points, such as a `ToolPicture`. */
  picture: ReactNode;
  title?: string;
  message: string;
  /** The one thing to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-item py-item">
      {picture}
      {title ? (
        <Text variant="section" className="text-center">
          {title}
        </Text>
      ) : null}
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Words any failure, from a request or otherwise. */
export function ErrorState({
  error,
  title,
  onRetry,
}: {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}) {
  return (
    <Notice tone="major" title={title} message={apiErrorOf(error).message}>
      {onRetry && <Button label="Try again" variant="outline" small onPress={onRetry} />}
    </Notice>
  );
}

export const SAVED_FOR_LATER = "You're offline – saved to send later";

/** Draws nothing while the server can be reached. */
export function OfflineNotice({ message = "You're offline. This is what was saved on this device." }) {
  return useIsOnline() ? null : <Notice icon={WifiOff} message={message} />;
}
