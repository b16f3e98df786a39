import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {failureOf} from '../../../../apis/failure';
import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useRuntime} from '../../../../contexts/RuntimeContext';
import type {PermissionKind} from '../../../../device/types';
import {ensurePermission} from '../../../../permissions/ensurePermission';
import {selectIsInFront} from '../../../../redux/connectionSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {CardButton} from './CardButton';

interface SaveButtonProps {
  label: string;
  savedLabel: string;
  permission: PermissionKind;
  isSaved(): Promise<boolean>;
  save(): Promise<void>;
  onLongPress?(): void;
}

/** Puts a card in the phone's calendar or contacts, and says so for as long as it is there. */
export function SaveButton({
  label,
  savedLabel,
  permission,
  isSaved,
  save,
  onLongPress,
}: SaveButtonProps): ReactNode {
  const runtime = useRuntime();
  const colors = useColors();
  const isInFront = useAppSelector(selectIsInFront);
  const [phase, setPhase] = useState<'unsaved' | 'saving' | 'saved'>('unsaved');
  const {permissions, haptics, toast} = runtime.services;

  const checkIfSaved = useEffectEvent(async () => {
    if (phase === 'saving') {
      return;
    }
    // If the phone will not say, the button stays, and a press tells why.
    const isThere = (await permissions.has(permission)) && (await isSaved().catch(() => false));
    setPhase(isThere ? 'saved' : 'unsaved');
  });

  useEffect(() => {
    if (isInFront) {
      void checkIfSaved();
    }
  }, [isInFront]);

  async function askAndSave(): Promise<void> {
    setPhase('saving');
    try {
      const isAllowed = await ensurePermission(runtime, permission);
      if (isAllowed) {
        await save();
        haptics.play('success');
        AccessibilityInfo.announceForAccessibility(savedLabel);
      }
      setPhase(isAllowed ? 'saved' : 'unsaved');
    } catch (error) {
      toast.show(failureOf(error).message);
      setPhase('unsaved');
    }
  }

  if (phase !== 'saved') {
    return (
      <CardButton
        label={label}
        busy={phase === 'saving'}
        onPress={askAndSave}
        onLongPress={onLongPress}
      />
    );
  }
  return (
    <View
      accessible
      role="status"

      style={[styles.saved, {backgroundColor: colors.liveTint}]}>
      <Icon name="checkmark-circle" size={20} color="live" />
      <Text variant="button" color="live" style={styles.label}>
        {savedLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  saved: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.target,
    borderRadius: RADII.input,
    padding: 8,
  },
  label: {flexShrink: 1},
});
