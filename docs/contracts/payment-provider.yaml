openapi: 3.1.0
info:
  title: Card payment provider
  version: '1.0'
  description: |
    The broker supplies this service, usually as an adapter in front of its acquirer. Tickwire is
    the client, at `PAYMENT_PROVIDER_URL`, and never sees a card number.

    - Tickwire chooses every payment and refund id. A repeated call has no further effect and
      returns the current state, also when it runs at the same time as the first.
    - Answer 422 only when the call had no effect and never will. Store the refusal under the id,
      so that an earlier attempt that is still in flight is refused too.
    - Any other status, a malformed body, or no answer within 8 seconds is an unknown outcome.
      Tickwire repeats the call with the same id until it gets 200 or 422.
security:
  - token: []
paths:
  /payments/{paymentId}:
    parameters:
      - { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: createPayment
      summary: Create a checkout, which can be paid once
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount, currency, language, expiresAt, returnUrl, callbackUrl]
              additionalProperties: false
              properties:
                amount: { $ref: '#/components/schemas/Amount' }
                currency: { $ref: '#/components/schemas/Currency' }
                language: { type: string, description: ISO 639-1 code for the checkout page. }
                expiresAt: { type: string, format: date-time }
                returnUrl:
                  type: string
                  format: uri
                  description: Redirect here after every outcome. A query may be appended.
                callbackUrl: { type: string, format: uri }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        '422': { $ref: '#/components/responses/Refusal' }
    get:
      operationId: readPayment
      summary: Read a payment
      description: |
        Polled while the payment is open, then read at growing intervals for 180 days, and before
        each withdrawal that it funds. The status must be at least as recent as the last callback.
        A refund does not change `status` or `amount`.
      responses:
        '200': { $ref: '#/components/responses/Payment' }
  /refunds/{refundId}:
    parameters:
      - { name: refundId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: createRefund
      summary: Pay back all or part of a payment to its card
      description: |
        Repeated while the status is `pending`. `paid` and `failed` are final. A refund fails if the
        payment was charged back, or if its refunds would exceed what was charged.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [paymentId, amount]
              additionalProperties: false
              properties:
                paymentId: { type: string, format: uuid }
                amount: { $ref: '#/components/schemas/Amount' }
      responses:
        '200':
          description: The refund as it is now.
          content:
            application/json:
              schema:
                type: object
                required: [reference, status]
                properties:
                  reference: { $ref: '#/components/schemas/Label' }
                  status: { enum: [pending, paid, failed] }
        '422': { $ref: '#/components/responses/Refusal' }
webhooks:
  paymentChanged:
    post:
      summary: Sent to `callbackUrl` at each change of a payment's status
      description: |
        Signed as Standard Webhooks (`v1`, HMAC-SHA256) with `PAYMENT_CALLBACK_SECRET`; the
        timestamp must be within five minutes. Repeat it, newly signed, until the answer is 204;
        otherwise Tickwire learns of the change only at its next read, up to a week later.
        Duplicates and any order are safe.
      security: []
      parameters:
        - { name: webhook-id, in: header, required: true, schema: { type: string } }
        - { name: webhook-timestamp, in: header, required: true, schema: { type: string } }
        - { name: webhook-signature, in: header, required: true, schema: { type: string } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Payment' }
      responses:
        '204': { description: Stored. }
        '401': { description: The signature is not valid. }
        '404': { description: No card deposit has this id. }
        '422': { description: The body is not a Payment. }
components:
  securitySchemes:
    token: { type: http, scheme: bearer }
  responses:
    Payment:
      description: The payment as it is now.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Payment' }
    Refusal:
      description: The call definitely had no effect.
      content:
        application/json:
          schema:
            type: object
            required: [reason]
            properties:
              reason: { $ref: '#/components/schemas/Label' }
  schemas:
    Amount: { type: string, pattern: '^[0-9]{1,15}(\.[0-9]{1,2})?$' }
    Currency: { type: string, pattern: '^[A-Z]{3}$' }
    Label: { type: string, minLength: 1, maxLength: 200 }
    Payment:
      type: object
      description: Once paid, `amount` and `currency` are what the card was charged.
      required: [id, reference, status, amount, currency, checkoutUrl]
      properties:
        id: { type: string, format: uuid }
        reference: { $ref: '#/components/schemas/Label' }
        status:
          enum: [open, paid, declined, cancelled, expired, charged_back]
          description: Stay `open` while the cardholder can try another card.
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        checkoutUrl: { type: string, format: uri }
        card:
          type: [object, 'null']
          required: [brand, lastDigits]
          properties:
            brand: { $ref: '#/components/schemas/Label' }
            lastDigits: { type: string, pattern: '^[0-9]{4}$' }
