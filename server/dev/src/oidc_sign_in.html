<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in with Test ID</title>
    <style>
      body {
        max-width: 22rem;
        margin: 4rem auto;
        padding: 0 1rem;
        font-family: system-ui, sans-serif;
      }
      label,
      button {
        display: block;
        margin-top: 1rem;
      }
      input:not([type='checkbox']),
      button {
        box-sizing: border-box;
        width: 100%;
        padding: 0.75rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Test ID</h1>
    <p>The development server's sign-in provider. It accepts any account.</p>
    <form method="post">
      <label>Account <input name="subject" value="test-driver" required /></label>
      <label>E-mail <input name="email" type="email" value="driver@example.com" required /></label>
      <label><input name="is_email_verified" type="checkbox" value="true" checked /> The address is verified</label>
      <button>Continue</button>
    </form>
  </body>
</html>
