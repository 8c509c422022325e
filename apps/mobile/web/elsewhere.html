<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Driver Alert</title>
  <style>
    main {
      margin: 30vh 24px 0;
      font:
        1.0625rem system-ui,
        sans-serif;
      text-align: center;
    }
    h1 {
      font-size: 1.375rem;
    }
    a {
      display: inline-block;
      padding: 15px 32px;
      border-radius: 999px;
      background: #0a5bd8;
      color: white;
      font-weight: 600;
      text-decoration: none;
    }
  </style>
  <main>
    <h1>Driver Alert is open in another tab</h1>
    <a href="/">Use it here</a>
  </main>
</html>
