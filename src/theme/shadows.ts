import {StyleSheet} from 'react-native';

export const shadows = StyleSheet.create({
  raised: {boxShadow: '0 2px 6px rgba(0, 0, 0, 0.1)'},
  floating: {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.14)'},
  bar: {boxShadow: '0 -4px 24px rgba(0, 0, 0, 0.1)'},
});
