import { useTheme } from '../../ui/index.ts';

const dayColors = {
  ground: '#17432D',
  groundGlow: '#24603D',
  contour: '#C9F158',
  rough: '#2C6B40',
  firstCut: '#448F4B',
  fairway: '#5DAE5B',
  stripe: '#6ABB65',
  fringe: '#77C369',
  green: '#9BDB7E',
  greenCrown: '#AAE48C',
  sand: '#F1E3B6',
  sandLip: '#CDB883',
  water: '#3A8FC4',
  shore: '#7CC2E8',
  treeShadow: '#0A2A1B',
  treeCrown: '#1F5A37',
  treeHighlight: '#2F7848',
  flag: '#FF6B57',
  line: '#FFFFFF',
  label: '#08130EE6',
};

type MapColors = typeof dayColors;

const duskColors: MapColors = {
  ...dayColors,
  ground: '#0F2E1F',
  groundGlow: '#18462D',
  rough: '#1F5232',
  firstCut: '#30713E',
  fairway: '#428A49',
  stripe: '#4C9651',
  fringe: '#5AA559',
  green: '#7CC16B',
  greenCrown: '#8BCC78',
  sand: '#D9CB9F',
  sandLip: '#A9976A',
  water: '#2F78A8',
  shore: '#5DA3CC',
  treeShadow: '#06190F',
  treeCrown: '#194B2E',
  treeHighlight: '#25633B',
};

export function useMapColors(): MapColors {
  return useTheme().colorScheme === 'dark' ? duskColors : dayColors;
}
