import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles, useColors } from '../../../theme/ThemeContext';
import { typography } from '../../../theme/typography';

interface Props {
  query: string;
  onChangeQuery: (query: string) => void;
}

export const SearchField = ({ query, onChangeQuery }: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('journal.search')}
        placeholder={t('journal.search')}
        placeholderTextColor={useColors().textMuted}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={t('journal.clearSearch')}
          icon="close-circle"
          color="textMuted"
          isPlain
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.edge,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
