import {type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import ParsedText from 'react-native-parsed-text';

import {useOpenLink} from '../../../../hooks/useOpenLink';
import {selectMe} from '../../../../redux/accountSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {MAX_TEXT_SCALE, TYPE} from '../../../../theme/typography';
import {useColors} from '../../../../theme/useColors';
import {linkRulesFor} from '../links';

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  onLongPress(): void;
}

/** A text or a caption, with its web addresses, e-mail addresses and phone numbers as links. */
export function MessageText({text, isOwn, onLongPress}: MessageTextProps): ReactNode {
  const colors = useColors();
  const openLink = useOpenLink();
  const country = useAppSelector(state => selectMe(state)?.company.country ?? '');
  const rules = useMemo(() => linkRulesFor(text, country), [text, country]);
  return (
    <ParsedText
      maxFontSizeMultiplier={MAX_TEXT_SCALE.content}
      style={[TYPE.body, {color: isOwn ? colors.onFill : colors.ink}]}
      parse={rules.map(({pattern, urlOf}) => ({
        pattern,
        role: 'link',
        style: [styles.link, !isOwn && {color: colors.accent}],
        onPress: match => openLink(urlOf(match)),
        onLongPress,
      }))}>
      {text}
    </ParsedText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
