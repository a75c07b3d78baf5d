import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Calendar, Clock } from 'react-native-feather';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { fieldBox, Labeled } from './Labeled';

const MODES = {
  date: { stored: 'yyyy-MM-dd', shown: 'PP', prompt: 'Choose a date', icon: Calendar },
  time: { stored: 'HH:mm', shown: 'p', prompt: 'Choose a time', icon: Clock },
};

export function DateTimeInput({ mode, value, onChange, optional, label, hint, error }: DateTimeInputProps) {
  const [isOpen, setOpen] = useState(false);
  const { stored, shown, prompt, icon } = MODES[mode];
  const moment = value ? parse(value, stored, new Date()) : new Date();
  const text = value ? format(moment, shown) : prompt;

  // Wheels that were never turned report nothing, though they show a value.
  function keepShown() {
    onChange(format(moment, stored));
    setOpen(false);
  }

  return (
    <Labeled label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
        className={`flex-row items-center justify-between px-3 ${fieldBox(error)}`}
      >
        <Text tone={value ? 'ink' : 'muted'}>{text}</Text>
        <Icon glyph={icon} color="muted" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          // Wheels reach a birth year far faster than a calendar does.
          display="spinner"
          value={moment}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            // Android's picker is a dialog that reports once; the one on iOS stays and reports each turn.
            if (Platform.OS === 'android') setOpen(false);
            onChange(format(picked, stored));
          }}
        />
      )}
      {isOpen && Platform.OS === 'ios' && (
        <Button label="Done" variant="secondary" small onPress={keepShown} />
      )}
      {optional && value && !isOpen ? (
        <Button
          label="Clear"
          spokenLabel={`Clear ${label}`}
          variant="plain"
          small
          onPress={() => onChange('')}
        />
      ) : null}
    </Labeled>
  );
}
