<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in with $provider_title</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; padding: 20px; min-height: 100vh; display: grid; place-items: center;
             background: #f4f6fa; color: #101c36; font: 16px/22px system-ui, sans-serif; }
      form { width: 100%; max-width: 380px; padding: 24px; background: #fff;
             border: 1px solid #dde3ee; border-radius: 14px; }
      h1 { margin: 0 0 8px; font-size: 22px; line-height: 28px; }
      p { margin: 0 0 20px; color: #556179; }
      label { font-size: 14px; font-weight: 600; }
      input, button { width: 100%; height: 52px; margin-top: 8px; border: 0;
                      border-radius: 12px; font: inherit; }
      input { margin-bottom: 12px; padding: 0 16px; background: #ecf0f6; }
      button { background: #ecf0f6; color: inherit; font-weight: 600; cursor: pointer; }
      button[value="allow"] { background: #2457e6; color: #fff; }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Sign in with $provider_title</h1>
      <p>This local stand-in replaces $provider_title in development. Each account name is a separate user.</p>
      <label for="account">Account</label>
      <input id="account" name="account" value="passenger" autocapitalize="none" required />
      <button name="decision" value="allow">Continue</button>
      <button name="decision" value="deny" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
