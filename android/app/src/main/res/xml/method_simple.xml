<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.kopou.keyboard.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:subtypeId="2"
        android:imeSubtypeMode="keyboard"
        android:imeSubtypeLocale="as_IN"
        android:languageTag="as-IN"
        android:isAsciiCapable="true"
        android:overridesImplicitlyEnabledSubtype="true" />
</input-method>
