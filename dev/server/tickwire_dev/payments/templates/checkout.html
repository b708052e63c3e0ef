<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      :root {
        color-scheme: light dark;
        --text: light-dark(#141b2d, #eef1f8);
        --secondary: light-dark(#566078, #a3acc2);
        --border: light-dark(#cdd3e1, #39425a);
      }
      body {
        max-width: 26rem;
        margin: 0 auto;
        padding: 24px 20px;
        background: light-dark(#f6f7fb, #10141f);
        color: var(--text);
        font:
          16px/1.45 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0;
        font-size: 2.2rem;
      }
      p {
        margin: 0;
        color: var(--secondary);
      }
      .card {
        display: grid;
        align-content: space-between;
        aspect-ratio: 1.9;
        margin: 24px 0;
        padding: 20px;
        border-radius: 16px;
        background: linear-gradient(135deg, #2f4bd6, #16215e);
        color: #fff;
      }
      .number {
        font-size: 1.35rem;
        letter-spacing: 0.12em;
      }
      form {
        display: grid;
        gap: 10px;
        margin: 20px 0;
      }
      button {
        min-height: 48px;
        border: 1px solid var(--border);
        border-radius: 10px;
        background: none;
        color: inherit;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      button:active {
        opacity: 0.7;
      }
      button[value='paid'] {
        border: 0;
        background: #2f4bd6;
        color: #fff;
      }
    </style>
  </head>
  <body>
    {% set payment = checkout.payment %} {% set total = '{:,.2f}'.format(payment.amount) ~ ' ' ~
    payment.currency %}
    <p>Deposit to your trading account</p>
    <h1>{{ total }}</h1>
    <p>{{ payment.reference }}</p>
    <div class="card">
      <strong>{{ card.brand }}</strong>
      <span class="number">•••• •••• •••• {{ card.last_digits }}</span>
      <span>Test card</span>
    </div>
    <form method="post">
      {% if payment.status == 'open' %}
      <button name="status" value="paid">Pay {{ total }}</button>
      <button name="status" value="declined">Decline</button>
      <button name="status" value="cancelled">Cancel</button>
      {% else %}
      <strong>This checkout has ended: {{ payment.status | replace('_', ' ') }}.</strong>
      <button name="status" value="cancelled">Back to the app</button>
      {% endif %}
    </form>
    <p>This is a simulated payment. No real money moves.</p>
  </body>
</html>
