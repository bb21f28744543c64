import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const FORMAT_VERSION = 1;

/**
 * @template T
 * @typedef {object} StorageRecord
 * @property {string} name
 * @property {v.GenericSchema<T>} schema
 * @property {T} defaultValue Used when the stored value is absent, invalid or of another version.
 */

/**
 * Reads one scope of the phone's storage into memory, so that later reads are synchronous.
 *
 * @typedef {Awaited<ReturnType<typeof openStorage>>} Storage
 * @param {string} scope
 */
export async function openStorage(scope) {
  const storedJson = new Map(await AsyncStorage.multiGet(await getScopeKeys(scope)));
  const values = new Map();
  const listeners = new Set();
  let lastWrite = Promise.resolve();
  let isClosed = false;

  function getValue(record) {
    if (!values.has(record.name)) {
      values.set(record.name, parseValue(storedJson.get(getKey(scope, record.name)), record));
    }
    return values.get(record.name);
  }

  async function writeValue(record, getNextValue) {
    const value = getNextValue(getValue(record));
    if (value === getValue(record)) {
      return;
    }
    const json = JSON.stringify({ version: FORMAT_VERSION, value });
    await AsyncStorage.setItem(getKey(scope, record.name), json);
    values.set(record.name, value);
    listeners.forEach((listener) => listener());
  }

  /** Updates run one at a time, and readers see a value only once it is stored. */
  function updateValue(record, getNextValue) {
    if (isClosed) {
      return Promise.resolve();
    }
    const write = lastWrite.then(() => writeValue(record, getNextValue));
    // The caller receives the failure; it must not block the writes that follow.
    lastWrite = write.catch(() => {});
    return write;
  }

  return {
    getValue,
    updateValue,

    setValue: (record, value) => updateValue(record, () => value),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isClosed: () => isClosed,

    /** Finishes the writes already requested and ignores later ones. */
    async close() {
      isClosed = true;
      await lastWrite;
    },
  };
}

export async function clearStorage(scope) {
  await AsyncStorage.multiRemove(await getScopeKeys(scope));
}

function getKey(scope, name) {
  return `cedo/${scope}/${name}`;
}

async function getScopeKeys(scope) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKey(scope, '')));
}

function parseValue(json, { schema, defaultValue }) {
  const envelope = v.object({ version: v.literal(FORMAT_VERSION), value: schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelope), json);
  return result.success ? result.output.value : defaultValue;
}
