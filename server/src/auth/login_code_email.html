<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Your Ambermile sign-in code</title>
  </head>
  <body style="margin: 0; background: #120905">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #120905">
      <tr>
        <td align="center" style="padding: 40px 16px">
          <div style="max-width: 440px; text-align: left; font-family: Helvetica, Arial, sans-serif; line-height: 1.5">
            <p style="margin: 0 0 20px; color: #e69c3a; font-size: 20px; font-weight: 700">Ambermile</p>
            <div style="padding: 24px; border-radius: 14px; background: #1f130c; color: #ece3d6">
              <h1 style="margin: 0 0 16px; font-size: 22px">Your sign-in code</h1>
              <p style="margin: 0 0 16px; padding: 14px; border-radius: 14px; background: #2b1f16; text-align: center">
                <strong style="color: #e69c3a; font-size: 36px; letter-spacing: 8px">{code}</strong>
              </p>
              <p style="margin: 0; font-size: 15px">
                Enter it in the app within {lifetime_minutes} minutes. It works once.
              </p>
            </div>
            <p style="margin: 20px 0 0; color: #b0a28f; font-size: 13px">
              If you didn't ask for a code, you can ignore this e-mail. Nobody can sign in without it, so don't share it
              with anyone.
            </p>
          </div>
        </td>
      </tr>
    </table>
  </body>
</html>
