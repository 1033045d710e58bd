/** Google's sign-in branding guidelines fix these values. */
export const GOOGLE_LOGO_COLORS = {
  red: '#ea4335',
  blue: '#4285f4',
  yellow: '#fbbc05',
  green: '#34a853',
};

export const GOOGLE_BUTTON_COLORS = { fill: '#ffffff', border: '#747775', label: '#1f1f1f' };
