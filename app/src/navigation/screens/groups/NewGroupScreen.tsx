import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PersonAvatar} from '../../../components/indicators/PersonAvatar';
import {StackPage} from '../../../components/layout/StackPage';
import {Text} from '../../../components/text/Text';
import {useSession} from '../../../contexts/SessionContext';
import {firstName, memberCount} from '../../../format/people';
import type {ScreenProps} from '../../signedInStack';
import {useMembers} from '../directory/useMembers';
import {TitleForm} from './components/TitleForm';

export function NewGroupScreen({navigation, route}: ScreenProps<'NewGroup'>): ReactNode {
  const {otherIds} = route.params;
  const {employeeId, messenger} = useSession();
  const members = useMembers([employeeId, ...otherIds]);

  async function create(title: string): Promise<void> {
    const conversationId = await messenger.createGroup(title, otherIds);
    navigation.popToTop();
    navigation.navigate('Conversation', {conversationId});
  }

  return (
    <StackPage title="New group" subtitle={memberCount(members.length)}>
      <TitleForm initialTitle="" submitLabel="Create group" onSubmit={create}>
        <View style={styles.members}>
          {members.map(({id, fullName}) => (
            <View key={id} style={styles.member}>
              <PersonAvatar employeeId={id} />
              <Text variant="caption" numberOfLines={1} centered>
                {id === employeeId ? 'You' : firstName(fullName)}
              </Text>
            </View>
          ))}
        </View>
      </TitleForm>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  members: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginTop: 12},
  member: {width: '25%', alignItems: 'center', gap: 6, paddingHorizontal: 4},
});
