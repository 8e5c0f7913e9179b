<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
    <!-- Only debug builds have this, to reach Metro. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="replace" />
</manifest>
