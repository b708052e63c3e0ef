openapi: 3.1.0
info:
  title: Trading platform bridge
  version: '1.1'
  description: |
    The broker supplies this service in front of its MT4 and MT5 servers and its investment
    service. Tickwire is the client, at `TRADING_PLATFORM_URL`.

    - Tickwire chooses every account, operation and copy id. A repeated call has no further effect,
      also when it runs at the same time as the first.
    - Answer 422 only when the call had no effect and never will. Store the refusal under the id,
      so that an earlier attempt that is still in flight is refused too.
    - Any other status, a malformed body, or no answer within 8 seconds is an unknown outcome.
      Tickwire repeats the call with the same id until it gets 200 or 422.
security:
  - token: []
paths:
  /accounts/{accountId}:
    parameters:
      - $ref: '#/components/parameters/accountId'
    put:
      operationId: createAccount
      summary: Create an account, with `startingBalance` if it is a demo
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountRequest' }
      responses:
        '200': { $ref: '#/components/responses/AccountReading' }
        '422': { $ref: '#/components/responses/Refusal' }
    get:
      operationId: readAccount
      summary: Read the balance, equity, margin and open positions
      description: |
        Refuse a closed account with `account_closed`, and Tickwire closes it too. `freeMargin`
        below `balance` means that a position is open.

        `equity`, `margin` and `positions` are optional; without them the app shows the balance
        alone. Take all three at the same instant. Omit `positions` if there are more than 1,000.
      responses:
        '200':
          description: The account as it is now.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/AccountReading'
                  - type: object
                    properties:
                      equity: { $ref: '#/components/schemas/Amount' }
                      margin: { $ref: '#/components/schemas/Amount' }
                      positions:
                        type: array
                        maxItems: 1000
                        items: { $ref: '#/components/schemas/Position' }
        '422': { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: closeAccount
      summary: Close an account
      description: |
        Refuse a live account that has a balance or open positions; this refusal is not stored.
        For an unknown id, answer 200 and refuse any later creation under it.
      responses:
        '200': { $ref: '#/components/responses/Closed' }
        '422': { $ref: '#/components/responses/Refusal' }
  /accounts/{accountId}/operations/{operationId}:
    parameters:
      - $ref: '#/components/parameters/accountId'
      - { name: operationId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: postOperation
      summary: Credit or debit the balance, once
      description: |
        Refuse a debit above the balance or the free margin with `insufficient_funds`.
        The reading in the reply includes the operation.

        MetaTrader has no idempotency key, so store the operation id before posting the deal, and
        post `comment` unchanged. If the platform's reply is lost, answer 5xx. On the repeated call,
        search the account's deals for the stored comment, and post again only if none has it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount, comment]
              additionalProperties: false
              properties:
                amount:
                  $ref: '#/components/schemas/Amount'
                  description: Negative for a debit.
                comment:
                  type: string
                  maxLength: 31
                  description: |
                    `Deposit`, `Withdrawal` or `Reversal`, a space, and the first hexadecimal digits
                    of `operationId`. Unique to the operation.
      responses:
        '200': { $ref: '#/components/responses/AccountReading' }
        '422': { $ref: '#/components/responses/Refusal' }
  /accounts/{accountId}/password:
    parameters:
      - $ref: '#/components/parameters/accountId'
    post:
      operationId: resetPassword
      summary: Generate a new trading password, which replaces the old one
      description: Not idempotent, and not repeated by Tickwire.
      responses:
        '200':
          description: The new password.
          content:
            application/json:
              schema:
                type: object
                required: [password]
                properties:
                  password: { $ref: '#/components/schemas/Label' }
        '422': { $ref: '#/components/responses/Refusal' }
  /strategies:
    get:
      operationId: listStrategies
      summary: List every strategy that takes new followers
      responses:
        '200':
          description: The whole catalogue.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    maxItems: 1000
                    items: { $ref: '#/components/schemas/Strategy' }
  /copies/{copyId}:
    parameters:
      - { name: copyId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: startCopy
      summary: Start copying a strategy to an account
      description: |
        Repeated every hour while the client follows. Once the copy has ended, for any cause,
        refuse it; never restart it. `amount` stays in the account's balance.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [accountId, strategyId, amount]
              additionalProperties: false
              properties:
                accountId: { type: string, format: uuid }
                strategyId: { $ref: '#/components/schemas/Label' }
                amount: { $ref: '#/components/schemas/Amount' }
      responses:
        '200':
          description: The copy is running.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { const: started }
        '422': { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: stopCopy
      summary: Stop copying
      description: Never refused. For an unknown id, answer 200 and refuse any later start.
      responses:
        '200': { $ref: '#/components/responses/Closed' }
components:
  securitySchemes:
    token: { type: http, scheme: bearer }
  parameters:
    accountId: { name: accountId, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    AccountReading:
      description: The account as it is now.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AccountReading' }
    Closed:
      description: It is closed, now or since earlier.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { const: closed }
    Refusal:
      description: The call definitely had no effect.
      content:
        application/json:
          schema:
            type: object
            required: [reason]
            properties:
              reason:
                $ref: '#/components/schemas/Label'
                description: |
                  Clients are told `insufficient_funds` and `strategy_closed` in their language,
                  and any other reason as a general refusal.
  schemas:
    Amount:
      type: string
      pattern: '^-?[0-9]{1,15}(\.[0-9]{1,2})?$'
      description: A decimal in the account's currency.
    Label: { type: string, minLength: 1, maxLength: 200 }
    AccountReading:
      type: object
      required: [login, server, balance, freeMargin, version]
      properties:
        login: { $ref: '#/components/schemas/Label' }
        server: { $ref: '#/components/schemas/Label' }
        balance: { $ref: '#/components/schemas/Amount' }
        freeMargin: { $ref: '#/components/schemas/Amount' }
        version:
          type: integer
          format: int64
          minimum: 1
          description: |
            Higher in a later reading whenever `balance` or `freeMargin` differs, also
            across restarts. Tickwire drops a balance whose version is not higher than its last.
    Position:
      type: object
      description: An MT5 position or an open MT4 market order; not a pending order.
      required: [id, symbol, side, lots, openPrice, openedAt, swap, profit]
      properties:
        id: { $ref: '#/components/schemas/Label', description: The ticket. }
        symbol:
          $ref: '#/components/schemas/Label'
          description: The platform's own name, such as `EURUSD.pro`.
        side: { enum: [buy, sell] }
        lots:
          type: string
          pattern: '^[0-9]{1,8}(\.[0-9]{1,8})?$'
          description: Above zero, in lots and not in the server's integer volume units.
        openPrice: { type: number }
        openedAt:
          type: string
          format: date-time
          description: With its offset from UTC; MetaTrader's own times are in server time.
        stopLoss: { type: [number, 'null'], description: 0 or null if there is none. }
        takeProfit: { type: [number, 'null'], description: 0 or null if there is none. }
        swap: { $ref: '#/components/schemas/Amount' }
        profit: { $ref: '#/components/schemas/Amount', description: Without swap and commission. }
    AccountRequest:
      type: object
      required: [type, platform, currency, leverage, startingBalance, holder]
      additionalProperties: false
      properties:
        type: { enum: [demo, live] }
        platform: { enum: [MT4, MT5] }
        currency: { enum: [USD, EUR, GBP] }
        leverage: { type: integer, minimum: 1 }
        startingBalance: { $ref: '#/components/schemas/Amount' }
        holder:
          type: object
          description: The holder of a demo account may have no name or country.
          required: [id, email, name, country]
          additionalProperties: false
          properties:
            id: { type: string, format: uuid }
            email: { type: string }
            name: { type: [string, 'null'] }
            country: { type: [string, 'null'], pattern: '^[A-Z]{2}$' }
    Strategy:
      type: object
      required:
        [id, managerAlias, description, risk, minInvest, externalFollowerCount, dailyReturns]
      properties:
        id: { $ref: '#/components/schemas/Label' }
        managerAlias: { $ref: '#/components/schemas/Label' }
        description: { type: string, maxLength: 2000 }
        risk: { type: integer, minimum: 1, maximum: 10 }
        minInvest:
          $ref: '#/components/schemas/Amount'
          description: Above zero.
        externalFollowerCount:
          type: integer
          minimum: 0
          description: Live followers whose copy was not started through this API.
        dailyReturns:
          type: array
          maxItems: 1000
          items:
            type: object
            required: [date, returnPct]
            properties:
              date: { type: string, format: date }
              returnPct: { type: number, minimum: -100, maximum: 100 }
