import Share from 'react-native-share';

export const share = {
  /** Opens the system share sheet. Dismissing it is not a failure. */
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
