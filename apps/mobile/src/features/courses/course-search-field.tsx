import { MAX_COURSE_QUERY_LENGTH } from '@golf/domain/courses';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, TextField } from '../../ui/index.ts';

export function CourseSearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactNode {
  return (
    <View>
      <TextField
        label="Search courses"
        isLabelHidden
        placeholder="Course or town"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        maxLength={MAX_COURSE_QUERY_LENGTH}
        style={styles.input}
        value={query}
        onChangeText={onChange}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 46 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 16,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
