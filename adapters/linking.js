import * as Linking from 'expo-linking';

// getLinkingURL returns the last URL received, so it includes one that arrived while the app was
// starting. Each URL is cleared on delivery, or a remounted app would open it again.

async function getInitialUrl() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url ?? null;
}

function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    Linking.clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

export const linking = {
  getInitialUrl,
  subscribeToUrls,
  openSystemSettings: () => Linking.openSettings(),
};
