import { createContext, useContext } from 'react';

const SHARED_COLORS = {
  headerStart: '#0b7a6e',
  headerEnd: '#185a9d',
  headerCard: 'rgba(11, 18, 32, 0.18)',
  headerBorder: 'rgba(255, 255, 255, 0.24)',
  onHeader: '#ffffff',
  done: '#43cea2',
  pending: '#ffd200',
  late: '#ff5e62',
  missed: '#cbd5e1',
  onStatus: '#111827',
  paper: '#ffffff',
  ink: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(24, 90, 157, 0.14)',
};

export const THEMES = {
  light: {
    colorScheme: 'light',
    colors: {
      ...SHARED_COLORS,
      background: '#f6fdff',
      card: '#ffffff',
      surface: '#e4f0f8',
      border: '#cfdfea',
      fieldBorder: '#7b90a5',
      text: '#111827',
      secondaryText: '#4b5563',
      primary: '#185a9d',
      onPrimary: '#ffffff',
      danger: '#b3261e',
      warningSurface: '#fff3cd',
      dangerSurface: '#fde7e7',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      ...SHARED_COLORS,
      background: '#0b1220',
      card: '#141e2e',
      surface: '#1d2b40',
      border: '#31435c',
      fieldBorder: '#5c7290',
      text: '#e6eef2',
      secondaryText: '#a9b8c7',
      primary: '#43cea2',
      onPrimary: '#0b1220',
      danger: '#ff8a8d',
      warningSurface: '#3a3210',
      dangerSurface: '#3d1a20',
    },
  },
};

export const SIZES = {
  gutter: 16,
  gap: 12,
  cardRadius: 14,
  controlRadius: 12,
  touchTarget: 48,
  mainAction: 56,
  tabletWidth: 700,
  maxFormWidth: 640,
};

export const ThemeContext = createContext(THEMES.light);

/** Returns `{colorScheme, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
