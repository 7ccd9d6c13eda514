"""Scripts that draw the app's bundled pictures and icons."""
