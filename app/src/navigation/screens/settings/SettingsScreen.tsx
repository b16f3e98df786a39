import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatPhoneNumber} from '@earshot/protocol';

import {PageScroll} from '../../../components/layout/PageScroll';
import {StackPage} from '../../../components/layout/StackPage';
import {SectionTitle} from '../../../components/text/SectionTitle';
import {Text} from '../../../components/text/Text';
import {useServices} from '../../../contexts/RuntimeContext';
import {selectMe} from '../../../redux/accountSlice';
import {useAppSelector} from '../../../redux/hooks';
import {AccountCard} from './components/AccountCard';
import {PreferencesCard} from './components/PreferencesCard';
import {ProfilePhotoButton} from './components/ProfilePhotoButton';

export function SettingsScreen(): ReactNode {
  const {appVersion} = useServices().signIn;
  const me = useAppSelector(selectMe);
  if (!me) {
    return null;
  }
  const {employee, company} = me;
  return (
    <StackPage title="Settings" ground="backdrop">
      <PageScroll>
        <View style={styles.profile}>
          <ProfilePhotoButton />
          <Text variant="pageTitle" centered style={styles.name}>
            {employee.fullName}
          </Text>
          <Text color="slate" centered>
            {formatPhoneNumber(employee.phoneE164)}
          </Text>
        </View>
        <SectionTitle>This phone</SectionTitle>
        <PreferencesCard />
        <SectionTitle>Account</SectionTitle>
        <AccountCard me={me} />
        <View style={styles.about}>
          <Text variant="caption" color="slate" centered selectable>
            {company.name} · ID {company.code}
          </Text>
          <Text variant="caption" color="slate" centered>
            Earshot {appVersion}
          </Text>
        </View>
      </PageScroll>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  profile: {alignItems: 'center', gap: 4},
  name: {marginTop: 8},
  about: {gap: 2, marginTop: 20},
});
