const { cleanup, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

// Every test starts as a fresh install.
afterEach(async () => {
  cleanup();
  require('@/lib/queries').queries.clear();
  require('@/lib/db/databases').useDatabases.setState({}, true);
  require('@/lib/feedback/toast').clearToast();
  require('./sqlite').files.clear();
  require('expo-secure-store').secrets.clear();
  await require('@react-native-async-storage/async-storage').clear();
});
