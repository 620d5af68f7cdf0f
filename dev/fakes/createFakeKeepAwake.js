export function createFakeKeepAwake() {
  let isEnabled = false;

  return {
    setEnabled(value) {
      isEnabled = value;
    },

    isEnabled: () => isEnabled,
  };
}
