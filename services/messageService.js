/** Shows one short message at a time. `action` is an optional `{ label, onPress }`. */
export const createMessageService = ({ store }) => ({
  showMessage: (text, action) => store.setState({ message: { text, action } }),
  dismissMessage: () => store.setState({ message: null }),
});
