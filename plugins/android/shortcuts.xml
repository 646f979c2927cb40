<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <!-- The assistant fills {feature} with the id of the shortcut whose label was spoken. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://action/{feature}" />
      <parameter
        android:name="feature"
        android:key="feature"
        android:required="true"
        app:shortcutMatchRequired="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://" />
    </intent>
  </capability>
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://action/open-song{?song}" />
      <parameter
        android:name="thing.name"
        android:key="song"
        android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://" />
    </intent>
  </capability>
  <!-- No built-in intent takes a Bible reference. Custom intents exist in US English only. -->
  <capability
    android:name="custom.actions.intent.OPEN_PASSAGE"
    app:queryPatterns="@array/open_passage_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://action/open-passage{?ref}" />
      <parameter
        android:name="reference"
        android:key="ref"
        android:mimeType="https://schema.org/Text"
        android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="worshipmusicbible://bible" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="start-performance"
    android:icon="@drawable/ic_performance"
    android:shortcutShortLabel="@string/action_start_performance">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="worshipmusicbible://action/start-performance"
      android:targetClass="expo.modules.systemcontrols.ActionActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_start_performance" />
    </capability-binding>
  </shortcut>
  <shortcut
    android:shortcutId="open-next-service"
    android:icon="@drawable/ic_service"
    android:shortcutShortLabel="@string/action_open_next_service">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="worshipmusicbible://action/open-next-service"
      android:targetClass="expo.modules.systemcontrols.ActionActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_open_next_service" />
    </capability-binding>
  </shortcut>
  <shortcut
    android:shortcutId="start-tuner"
    android:icon="@drawable/ic_tuner"
    android:shortcutShortLabel="@string/action_start_tuner">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="worshipmusicbible://action/start-tuner"
      android:targetClass="expo.modules.systemcontrols.ActionActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_start_tuner" />
    </capability-binding>
  </shortcut>
  <shortcut
    android:shortcutId="open-daily-verse"
    android:icon="@drawable/ic_verse"
    android:shortcutShortLabel="@string/action_open_daily_verse">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="worshipmusicbible://action/open-daily-verse"
      android:targetClass="expo.modules.systemcontrols.ActionActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_open_daily_verse" />
    </capability-binding>
  </shortcut>

  <!-- Without an intent, a shortcut serves the assistant and stays off the launcher. -->
  <shortcut android:shortcutId="next-item" android:shortcutShortLabel="@string/action_next_item">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_next_item" />
    </capability-binding>
  </shortcut>
  <shortcut android:shortcutId="previous-item" android:shortcutShortLabel="@string/action_previous_item">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_previous_item" />
    </capability-binding>
  </shortcut>
  <shortcut android:shortcutId="read-aloud" android:shortcutShortLabel="@string/action_read_aloud">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_read_aloud" />
    </capability-binding>
  </shortcut>
  <shortcut android:shortcutId="join-room" android:shortcutShortLabel="@string/action_join_room">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/action_join_room" />
    </capability-binding>
  </shortcut>
</shortcuts>
