import * as Linking from 'expo-linking';

// getLinkingURL returns the last URL received, so it includes one that arrived while the app was
// starting. Each URL is cleared on delivery, or a remounted app would open it again.
function takeUndeliveredUrl() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url ?? null;
}

function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    Linking.clearInitialURL();
    listener(url);
  });
  // A URL can arrive between getInitialUrl and this subscription.
  const undeliveredUrl = takeUndeliveredUrl();
  if (undeliveredUrl) {
    listener(undeliveredUrl);
  }
  return () => subscription.remove();
}

export const linking = {
  getInitialUrl: async () => takeUndeliveredUrl(),
  subscribeToUrls,
  openSystemSettings: () => Linking.openSettings(),
};
