<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group
        android:translateX="-10"
        android:translateY="-10">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M48 14A27 27 0 0 0 27 58L45.2 81.6A3.5 3.5 0 0 0 50.8 81.6L69 58A27 27 0 0 0 48 14ZM48 19.5A4 4 0 1 1 48 27.5A4 4 0 1 1 48 19.5ZM46 34A2 2 0 0 1 50 34V37H54A2 2 0 0 1 54 41H46A3 3 0 0 0 46 47H50A7 7 0 0 1 50 61V64A2 2 0 0 1 46 64V61H42A2 2 0 0 1 42 57H50A3 3 0 0 0 50 51H46A7 7 0 0 1 46 37Z" />
    </group>
</vector>
