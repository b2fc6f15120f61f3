import AsyncStorage from "@react-native-async-storage/async-storage";

import { useAccountStore } from "@/stores/accountStore";
import { useOutboxStore } from "@/stores/outboxStore";
import { useServerStore } from "@/stores/serverStore";
import { useServiceChangeStore } from "@/stores/serviceChangeStore";

/** Restores the state of a fresh installation. */
export async function resetDevice() {
  for (const store of [useAccountStore, useOutboxStore, useServerStore]) {
    store.setState(store.getInitialState());
  }
  useServiceChangeStore.setState({ changes: [] });
  await AsyncStorage.clear();
}
