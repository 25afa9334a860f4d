/** The sign-in buttons' colours, which Apple's and Google's branding guidelines prescribe. */
export const PROVIDER_COLORS = {
  apple: {
    light: { fill: '#000000', stroke: '#000000', text: '#FFFFFF' },
    dark: { fill: '#FFFFFF', stroke: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' },
    dark: { fill: '#131314', stroke: '#8E918F', text: '#E3E3E3' },
  },
};
