import type { ProfileRecord } from '@medq/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ChevronDown, UserPlus } from 'react-native-feather';
import { useAppDispatch } from '@/data/hooks';
import { activeProfileChosen, useRecords } from '@/data/record/records';
import { useAppNavigation } from '../../hooks/navigation';
import { shownAge } from '../../wording';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Row, RowGroup } from '../cards/Row';
import { Sheet } from '../layout/Sheet';
import { Icon } from '../text/Icon';
import { Avatar } from './Avatar';

interface ProfileSwitcherProps {
  record: ProfileRecord;
  onBand?: boolean;
  /** The words beside the avatar. */
  children: ReactNode;
}

/** The active person's avatar, which opens into the list of everyone. */
export function ProfileSwitcher({ record, onBand, children }: ProfileSwitcherProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const records = useRecords() ?? [];
  const [isOpen, setOpen] = useState(false);
  const closeAnd = (act: () => void) => () => {
    setOpen(false);
    act();
  };

  return (
    <>
      <Touchable
        label={`Switch profile. ${record.name} is open`}
        onPress={() => setOpen(true)}
        className="shrink flex-row items-center gap-3 rounded-card"
      >
        <Avatar name={record.name} onBand={onBand} />
        <View className="shrink">{children}</View>
        <Icon glyph={ChevronDown} color={onBand ? 'coal' : 'accent'} />
      </Touchable>
      {isOpen && (
        <Sheet title="Whose record?" onClose={() => setOpen(false)}>
          <RowGroup>
            {records.map(({ id, name, dob, isDependant }) => (
              <Row
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                detail={`${shownAge(dob)} · ${isDependant ? 'In your care' : 'You'}`}
                pills={id === record.id ? [{ label: 'Open now', tone: 'lime' }] : []}
                onPress={closeAnd(() => dispatch(activeProfileChosen(id)))}
              />
            ))}
          </RowGroup>
          <Button
            label="Add a person"
            icon={UserPlus}
            variant="secondary"
            onPress={closeAnd(() => navigation.navigate('ProfileEditor'))}
          />
        </Sheet>
      )}
    </>
  );
}
