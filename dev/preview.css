/*
 * On a phone, a covered screen keeps its layout. In a browser the router gives it display: none,
 * so its list measures every row as empty and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Tailwind's browser reset replaces the placeholder colour that the app sets with a pale grey. */
input:placeholder-shown,
input::placeholder {
  color: var(--muted-foreground) !important;
}
