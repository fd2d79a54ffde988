import { createStore } from 'zustand/vanilla';

import type { PickedFile, TextFile } from '../../src/services/Files';
import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const isOnlineState = createStore<boolean>(() => true);
  return {
    isOnline: isOnlineState.getState,
    subscribe: (listener: (isOnline: boolean) => void) => isOnlineState.subscribe(listener),
    setOnline: (isOnline: boolean) => isOnlineState.setState(isOnline),
  };
}

export function createFakeAppLifecycle() {
  const foreground = createEmitter();
  return { onForeground: foreground.subscribe, enterForeground: foreground.emit };
}

export function createFakeToast() {
  const messages: string[] = [];
  const { subscribe, emit } = createEmitter<[message: string]>();
  return {
    messages,
    subscribe,
    show(message: string) {
      messages.push(message);
      emit(message);
    },
  };
}

export function createFakeLinks() {
  const openedUrls: string[] = [];
  const { subscribe, emit } = createEmitter<[url: string]>();
  async function openUrl(url: string) {
    openedUrls.push(url);
    emit(url);
  }
  return { openedUrls, subscribe, openUrl, openSystemSettings: () => openUrl('app-settings:') };
}

export function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    setText: (text: string) => void (clipboardText = text),
  };
}

export function createFakeFiles() {
  const sharedTexts: TextFile[] = [];
  const sharedUris: string[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    sharedTexts,
    sharedUris,
    shareText: async (file: TextFile) => void sharedTexts.push(file),
    shareFile: async (uri: string) => void sharedUris.push(uri),
    removeSharedFiles: async () => undefined,
    pickFile: async () => pickedFile,
    /** Sets what `pickFile` returns. */
    setPickedFile(text: string, sizeBytes = text.length) {
      pickedFile = { sizeBytes, readText: async () => text };
    },
  };
}
