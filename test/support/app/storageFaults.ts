import AsyncStorage from '@react-native-async-storage/async-storage';

// The AsyncStorage mock routes every write through these two methods.
const WRITE_METHODS = ['multiSet', 'multiRemove'].map((name) => ({
  mock: AsyncStorage[name],
  implementation: AsyncStorage[name].getMockImplementation(),
}));

/** Fails each write, counted from 0, for which `shouldFail` is true. Returns the running count. */
export function failWrites(shouldFail: (writeIndex: number) => boolean) {
  const counter = { writeCount: 0 };
  for (const { mock, implementation } of WRITE_METHODS) {
    mock.mockImplementation(async (...args) => {
      counter.writeCount += 1;
      if (shouldFail(counter.writeCount - 1)) throw new Error('database or disk is full');
      return implementation(...args);
    });
  }
  return counter;
}

export function restoreWrites() {
  for (const { mock, implementation } of WRITE_METHODS) mock.mockImplementation(implementation);
}

export async function readAllStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Resolves once every promise chain that waits only on the in-memory fakes has ended. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
