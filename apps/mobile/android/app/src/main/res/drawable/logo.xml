<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="52"
  android:viewportHeight="52">
  <group android:translateX="14" android:translateY="14">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M7,2h10a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-6l-3.9,3.4q-1.1,0.8 -1.1,-0.5v-3a5,5 0 0 1 -4,-4.9v-7a5,5 0 0 1 5,-5zM11.1,5.8q-0.7,0 -0.7,0.7v2.4h-2.4q-0.7,0 -0.7,0.7v1.8q0,0.7 0.7,0.7h2.4v2.4q0,0.7 0.7,0.7h1.8q0.7,0 0.7,-0.7v-2.4h2.4q0.7,0 0.7,-0.7v-1.8q0,-0.7 -0.7,-0.7h-2.4v-2.4q0,-0.7 -0.7,-0.7z" />
  </group>
</vector>
