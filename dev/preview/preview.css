@font-face {
  font-family: DMSans-Regular;
  src: url('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
}

@font-face {
  font-family: DMSans-Bold;
  src: url('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A tablet's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.notice {
  margin: auto;
  padding: 24px;
  font-family: DMSans-Regular, sans-serif;
}

/* A tablet keeps a covered screen laid out. The web stack collapses it, which resets its lists. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
