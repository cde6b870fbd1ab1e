<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      /* Unlike `hidden`, `clip` cannot be scrolled to reveal a face that is still turning. */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #0d0c0b;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
      }
      #root {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: clip;
        user-select: none;
      }
      #stand-ins {
        color: #c9c1b0;
        font:
          15px/1.4 Barlow_500Medium,
          sans-serif;
        color-scheme: dark;
      }
      #stand-ins form {
        display: none;
        width: 230px;
        gap: 12px;
        accent-color: #f2591e;
      }
      #stand-ins h2 {
        margin: 0;
        color: #f6efdd;
        font-size: 13px;
        letter-spacing: 2px;
      }
      #stand-ins p {
        margin: 0;
        color: #9a9283;
        font-size: 13px;
      }
      #stand-ins select {
        display: block;
        width: 100%;
        margin-top: 4px;
        padding: 6px;
        font: inherit;
      }
      /* Like the phone's toast: a small dark pill that takes no touch from the box. */
      #stand-ins [data-sonner-toaster],
      #stand-ins [data-sonner-toast] {
        pointer-events: none;
      }
      #stand-ins [data-sonner-toast] {
        right: 0;
        left: 0;
        width: fit-content;
        max-width: calc(100vw - 32px);
        margin: 0 auto;
        padding: 9px 18px;
        border-color: #47423b;
        border-radius: 20px;
        background: #2c2926;
        color: #f6efdd;
        font:
          14px/1.3 Barlow_600SemiBold,
          sans-serif;
      }
      @media (max-width: 600px) {
        #stand-ins [data-sonner-toaster] {
          width: auto;
        }
      }
      @media (max-width: 899px) {
        body {
          gap: 0;
        }
      }
      @media (min-width: 900px) {
        #root {
          width: 393px;
          max-height: 852px;
          border-radius: 24px;
          box-shadow: 0 0 0 1px #2c2926;
        }
        #stand-ins form {
          display: grid;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="stand-ins"></aside>
  </body>
</html>
