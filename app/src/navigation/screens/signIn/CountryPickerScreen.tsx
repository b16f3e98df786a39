import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../../../components/icons/Icon';
import {SearchField} from '../../../components/input/SearchField';
import {ListRow} from '../../../components/layout/ListRow';
import {PageHeader} from '../../../components/layout/PageHeader';
import {PageList} from '../../../components/layout/PageList';
import {EmptyState} from '../../../components/states/EmptyState';
import {Text} from '../../../components/text/Text';
import {callingCodeOf, flagOf, searchCountries} from '../../../signIn/countries';
import type {SignedOutScreenProps} from '../../signedOutStack';

export function CountryPickerScreen({
  navigation,
  route,
}: SignedOutScreenProps<'CountryPicker'>): ReactNode {
  const chosen = route.params.country;
  const {bottom} = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.page}>
      <PageHeader title="Choose your country" />
      <SearchField placeholder="Country or calling code" value={query} onChange={setQuery} />
      <PageList
        data={searchCountries(query, chosen)}
        keyExtractor={country => country.code}

        contentContainerStyle={{paddingBottom: bottom}}
        ListEmptyComponent={
          <EmptyState icon="earth" message="No country matches. Try its name in English." />
        }
        renderItem={({item: {code, name}}) => (
          <ListRow
            role="radio"
            aria-label={`${name}, ${callingCodeOf(code)}`}
            aria-checked={code === chosen}
            title={name}
            lines={2}
            leading={
              <Text variant="pageTitle" allowFontScaling={false}>
                {flagOf(code)}
              </Text>
            }
            trailing={
              <>
                {code === chosen && <Icon name="checkmark-circle" size={22} color="accent" />}
                <Text color="slate" compact>
                  {callingCodeOf(code)}
                </Text>
              </>
            }
            onPress={() => navigation.popTo('SignIn', {country: code})}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
});
