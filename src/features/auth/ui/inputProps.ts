export const CODE_INPUT_PROPS = {
  label: '6-digit code',
  autoComplete: 'one-time-code',
  autoFocus: true,
  inputMode: 'numeric',
} as const;

export const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', secureTextEntry: true } as const;
