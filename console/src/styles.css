@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* What has the focus stays clear of a table's heading and the selection bar. */
    @apply scroll-pb-28 scroll-pt-16 bg-page;
  }
  html:has(dialog[open]) {
    @apply overflow-hidden;
  }
  body {
    @apply break-words text-sm text-text antialiased;
  }
  * {
    @apply border-divider;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand-text;
  }
}

@layer components {
  .card {
    @apply rounded-xl bg-card shadow-card;
  }
  .cell {
    @apply truncate px-3 py-1.5 first:pl-4 last:pr-4;
  }
  .input {
    @apply block min-h-11 w-full rounded-lg border border-outline bg-field px-3 py-2 text-sm text-text;
    @apply text-ellipsis placeholder:text-secondary focus-visible:-outline-offset-1;
    @apply aria-[invalid=true]:border-bad-ink aria-[invalid=true]:outline-bad-ink;
  }
  .tick-box {
    @apply grid size-5 shrink-0 cursor-pointer appearance-none place-content-center rounded-md transition;
    @apply border-2 border-outline hover:border-brand-text disabled:cursor-not-allowed disabled:border-divider;
    @apply forced-colors:appearance-auto;
  }

  .tick-box:is(:checked, :indeterminate) {
    @apply border-brand-edge bg-brand-fill;
  }

  .tick-box:checked::before {
    @apply mb-0.5 h-2.5 w-1.5 rotate-45 border-b-2 border-r-2 border-on-brand content-[''];
  }

  .tick-box:indeterminate::before {
    @apply h-0.5 w-2.5 bg-on-brand content-[''];
  }
  .link {
    @apply rounded font-medium text-brand-text underline underline-offset-2 hover:no-underline;
  }
}

/* The classes that Ionicons' own SVGs carry. */
.ionicon {
  fill: currentColor;
  stroke: currentColor;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 36px;
}
