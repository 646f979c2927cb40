interface FirebaseEmulators {
  readonly host: string;
  readonly authPort: number;
  readonly firestorePort: number;
  readonly functionsPort: number;
}

export interface FirebaseSettings {
  readonly options: { readonly apiKey: string; readonly projectId: string; readonly appId: string };
  readonly emulators?: FirebaseEmulators;
}
