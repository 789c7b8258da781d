openapi: 3.1.0

info:
  title: Hoistline drive module API
  version: 1.0.0
  description: |
    The contract between the app and the wireless module of a hoist drive. Module firmware
    implements this file. Every response has `Cache-Control: no-store`.

    - `x-addition` marks a call that the app needs beyond the module's base calls.
    - `x-role` names the role that a call needs. Without it, either role may call.
    - `x-refusals` lists a call's own refusal codes. Any call can also be refused with
      `INVALID_REQUEST`, a call with a token with `INVALID_TOKEN`, and a call with `x-role`
      with `FORBIDDEN`.

    String lengths count Unicode code points.

servers:
  - url: https://192.168.4.1
    description: The module, on its own Wi-Fi network.

security:
  - token: []

paths:
  /status:
    get:
      operationId: getStatus
      summary: Identify the module
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Status' }
        default: { $ref: '#/components/responses/Refused' }

  /auth:
    post:
      operationId: authenticate
      summary: Exchange an access code for a token
      description: >-
        The serial is checked first, and a mismatch is not counted as a wrong code. The fifth wrong
        code in a row locks the call for 60 s and is answered with `LOCKED_OUT`. A refusal leaves
        earlier tokens valid.
      x-refusals: [SERIAL_MISMATCH, LOCKED_OUT, INVALID_ACCESS_CODE]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
        default: { $ref: '#/components/responses/Refused' }

  /monitor:
    get:
      operationId: openMonitor
      summary: Stream the signals over a WebSocket
      description: >-
        Four times a second, and at once when the socket opens, the module sends one `MonitorSample`
        text message for each signal, `status` last. A bad token refuses the upgrade with 401. When
        the token expires, the module closes the socket with code 1008.
      responses:
        '101':
          description: The WebSocket is open. The schema describes each message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitorSample' }
        default: { $ref: '#/components/responses/Refused' }

  /signals:
    get:
      operationId: listSignals
      summary: Describe the signals
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignalList' }
        default: { $ref: '#/components/responses/Refused' }

  /params:
    get:
      operationId: listParameters
      summary: Read every parameter
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParameterList' }
        default: { $ref: '#/components/responses/Refused' }

  /params/{code}:
    parameters:
      - name: code
        in: path
        required: true
        schema: { type: string }
    get:
      operationId: getParameter
      summary: Read one parameter
      x-refusals: [NOT_FOUND]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parameter' }
        default: { $ref: '#/components/responses/Refused' }
    put:
      operationId: writeParameter
      summary: Write one parameter
      description: >-
        Values are compared by step. The value survives a power cycle. A write can change other
        parameters. Only reading the value back proves what the drive stored.
      x-role: technician
      x-refusals:
        [NOT_FOUND, READ_ONLY, DRIVE_RUNNING, OUT_OF_RANGE, VALUE_CHANGED, PARAMETER_CONFLICT]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParameterWrite' }
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

  /fault:
    get:
      operationId: getActiveFaults
      summary: Read the active fault and alarms
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActiveFaults' }
        default: { $ref: '#/components/responses/Refused' }

  /fault/catalog:
    get:
      operationId: getFaultCatalog
      summary: Describe every fault and alarm of the drive model
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultCatalog' }
        default: { $ref: '#/components/responses/Refused' }

  /fault/reset:
    post:
      operationId: resetFault
      summary: Reset the active fault
      description: >-
        Either role. A fault whose cause persists returns within 2 s, as a new log entry.
      x-refusals: [NO_ACTIVE_FAULT, FAULT_CHANGED, RUN_COMMAND_ACTIVE]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaultResetRequest' }
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

  /keypad:
    get:
      operationId: getKeypad
      summary: Read the keypad display
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KeypadState' }
        default: { $ref: '#/components/responses/Refused' }
    post:
      operationId: pressKey
      summary: Press one key
      description: >-
        All phones share one keypad. Either role can navigate. `enter` with a `pendingWrite` needs a
        technician and follows the rules of `PUT /params/{code}`. A refused press leaves the display
        as it was. No key runs the hoist or resets a fault.
      x-addition: true
      x-refusals:
        [DISPLAY_CHANGED, FORBIDDEN, READ_ONLY, DRIVE_RUNNING, OUT_OF_RANGE, PARAMETER_CONFLICT]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KeypadPress' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KeypadState' }
        default: { $ref: '#/components/responses/Refused' }

  /log/faults:
    get:
      operationId: getFaultLog
      summary: Read the fault log (400 entries)
      parameters:
        - { $ref: '#/components/parameters/AfterIndex' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultLogPage' }
        default: { $ref: '#/components/responses/Refused' }

  /log/alarms:
    get:
      operationId: getAlarmLog
      summary: Read the alarm log (400 entries)
      parameters:
        - { $ref: '#/components/parameters/AfterIndex' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaultLogPage' }
        default: { $ref: '#/components/responses/Refused' }

  /log/runs:
    get:
      operationId: getRunLog
      summary: Read the run log (5000 entries)
      description: >-
        A reset of the run log also resets the trend log, and gives the fault and alarm logs a new
        `logId` with every `runIndex` null.
      parameters:
        - { $ref: '#/components/parameters/AfterIndex' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RunLogPage' }
        default: { $ref: '#/components/responses/Refused' }

  /trend:
    get:
      operationId: getTrendLog
      summary: List the trends (120 MB or 5000 entries)
      x-addition: true
      parameters:
        - { $ref: '#/components/parameters/AfterIndex' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrendLogPage' }
        default: { $ref: '#/components/responses/Refused' }

  /trend/{id}:
    get:
      operationId: getTrendFile
      summary: Download one trend
      x-refusals: [NOT_FOUND]
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: integer, minimum: 1 }
      responses:
        '200':
          description: >-
            Little-endian float32 values, channel after channel, with a `Content-Length`.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Refused' }

  /usage:
    get:
      operationId: getUsage
      summary: Read the lifetime counters
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Usage' }
        default: { $ref: '#/components/responses/Refused' }

  /duty:
    get:
      operationId: getDuty
      summary: Read the duty data
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DutyRecord' }
        default: { $ref: '#/components/responses/Refused' }
    put:
      operationId: writeDuty
      summary: Replace the duty data
      description: >-
        Stored baselines never change: `baselines` is the stored list, that list with one baseline
        appended, or that list without its last one.
      x-addition: true
      x-role: technician
      x-refusals: [REVISION_CONFLICT]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DutyWrite' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DutyRecord' }
        default: { $ref: '#/components/responses/Refused' }

  /inspections:
    get:
      operationId: listInspections
      summary: List the inspections that changed
      description: >-
        Every change takes the next revision of the store. A page holds the current state of up to
        50 records and tombstones, lowest revision first.
      parameters:
        - name: afterRevision
          in: query
          required: false
          description: Omitted means 0.
          schema: { type: integer, minimum: 0 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionPage' }
        default: { $ref: '#/components/responses/Refused' }

  /inspections/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
    put:
      operationId: writeInspection
      summary: Create or replace an inspection
      description: >-
        A PUT with the stored `editId` succeeds and changes nothing. An unknown id is created,
        whatever its `revision`. `REVISION_CONFLICT` means a stale `revision`, another `storeId` or
        a tombstone: the client lists the changes to learn which.
      x-role: technician
      x-refusals: [REVISION_CONFLICT, STORAGE_FULL]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InspectionWrite' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteInspection
      summary: Replace an inspection with a tombstone
      description: >-
        Repeating it succeeds. An unknown id gets a tombstone too, so that a late PUT cannot create
        it.
      x-role: technician
      x-refusals: [REVISION_CONFLICT]
      parameters:
        - name: storeId
          in: query
          required: true
          description: The store to which `revision` refers.
          schema: { type: string }
        - name: revision
          in: query
          required: true
          description: The revision of the record that the user saw.
          schema: { type: integer, minimum: 0 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionTombstone' }
        default: { $ref: '#/components/responses/Refused' }

  /sets:
    get:
      operationId: listSets
      summary: List the stored parameter sets, without values
      x-addition: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParameterSetList' }
        default: { $ref: '#/components/responses/Refused' }

  /sets/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
    get:
      operationId: getSet
      summary: Read one parameter set
      x-addition: true
      x-refusals: [NOT_FOUND]
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParameterSet' }
        default: { $ref: '#/components/responses/Refused' }
    put:
      operationId: writeSet
      summary: Create or replace a parameter set
      description: Writes nothing to the drive. Repeating it succeeds.
      x-addition: true
      x-role: technician
      x-refusals: [DUPLICATE_NAME, STORAGE_FULL]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParameterSetWrite' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParameterSetSummary' }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      operationId: renameSet
      summary: Rename a parameter set
      description: Unlike a PUT, it cannot bring back a set that another phone has deleted.
      x-addition: true
      x-role: technician
      x-refusals: [NOT_FOUND, DUPLICATE_NAME]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParameterSetRename' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParameterSetSummary' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      operationId: deleteSet
      summary: Delete a parameter set
      description: >-
        An unknown id succeeds. The backup that `incompleteWrite` names is refused with `READ_ONLY`.
      x-addition: true
      x-role: technician
      x-refusals: [READ_ONLY]
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

  /settings:
    patch:
      operationId: updateSettings
      summary: Change module settings
      x-addition: true
      x-role: technician
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsPatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Status' }
        default: { $ref: '#/components/responses/Refused' }

  /wifi:
    put:
      operationId: writeWifi
      summary: Change the network name and password
      description: >-
        The module answers, then restarts its network, which ends every connection and token.
      x-addition: true
      x-role: technician
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WifiSettings' }
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

  /access-codes:
    put:
      operationId: writeAccessCodes
      summary: Change one or both access codes
      description: >-
        The two codes must differ, and a new code must not be a factory code. The module answers,
        then restarts its network.
      x-addition: true
      x-role: technician
      x-refusals: [FACTORY_ACCESS_CODE]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccessCodesWrite' }
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

  /commission:
    post:
      operationId: commission
      summary: Apply the first setup as one unit
      description: >-
        The rules of `/wifi`, `/access-codes` and `/duty` apply. A module that is already
        commissioned refuses with `REVISION_CONFLICT`. The module answers, then restarts its
        network.
      x-addition: true
      x-role: technician
      x-refusals: [FACTORY_ACCESS_CODE, REVISION_CONFLICT]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommissionRequest' }
      responses:
        '204':
          description: Applied.
        default: { $ref: '#/components/responses/Refused' }

components:
  securitySchemes:
    token: { type: http, scheme: bearer }
  parameters:
    AfterIndex:
      name: afterIndex
      in: query
      required: false
      description: >-
        The response holds every entry with a higher index, oldest first. Omitted means 0.
      schema: { type: integer, minimum: 0 }
  responses:
    Refused:
      description: >-
        400 `INVALID_REQUEST`; 401 `INVALID_TOKEN`, `INVALID_ACCESS_CODE`; 403 `FORBIDDEN`; 404
        `NOT_FOUND`; 422 `OUT_OF_RANGE`, `FACTORY_ACCESS_CODE`; 429 `LOCKED_OUT`; 507
        `STORAGE_FULL`; 409 for every other code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Refusal' }
  schemas:
    RefusalCode:
      type: string
      enum:
        [
          INVALID_ACCESS_CODE,
          SERIAL_MISMATCH,
          LOCKED_OUT,
          INVALID_TOKEN,
          FORBIDDEN,
          NOT_FOUND,
          INVALID_REQUEST,
          OUT_OF_RANGE,
          READ_ONLY,
          DRIVE_RUNNING,
          VALUE_CHANGED,
          PARAMETER_CONFLICT,
          NO_ACTIVE_FAULT,
          FAULT_CHANGED,
          DISPLAY_CHANGED,
          RUN_COMMAND_ACTIVE,
          REVISION_CONFLICT,
          STORAGE_FULL,
          DUPLICATE_NAME,
          FACTORY_ACCESS_CODE,
        ]

    Refusal:
      type: object
      description: A refused request has changed nothing.
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/RefusalCode' }
        message:
          type: string
          description: Technical English for diagnostics. Clients act on `code`.
        retryAfterS:
          type: integer
          minimum: 1
          description: Only with `LOCKED_OUT`.

    Role:
      type: string
      enum: [operator, technician]

    IncompleteWrite:
      type: object
      description: >-
        Set by a phone before it writes a parameter set, and cleared after its final comparison.
        Survives a power cycle.
      required: [setName, backupSetId, startedAt]
      properties:
        setName: { type: string, minLength: 1, maxLength: 40 }
        backupSetId:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
        startedAt: { type: string, format: date-time }

    Status:
      type: object
      required:
        [
          serial,
          craneName,
          ssid,
          driveModel,
          firmware,
          ratedCurrentA,
          commissioned,
          installDate,
          clock,
          incompleteWrite,
        ]
      properties:
        serial: { type: string }
        craneName: { type: string }
        ssid: { type: string }
        driveModel: { type: string }
        firmware: { type: string }
        ratedCurrentA: { type: number }
        commissioned: { type: boolean }
        installDate: { type: [string, 'null'], format: date }
        clock:
          type: string
          format: date-time
          description: >-
            The module clock, which stamps the logs. It can be wrong and can step backwards.
        incompleteWrite:
          oneOf:
            - { $ref: '#/components/schemas/IncompleteWrite' }
            - { type: 'null' }

    AuthRequest:
      type: object
      required: [accessCode, expectedSerial]
      properties:
        accessCode: { type: string, pattern: '^[0-9]{4}$' }
        expectedSerial: { type: string }

    AuthResult:
      type: object
      required: [role, token]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        token:
          type: string
          description: >-
            Valid on this module only, until it expires, the power is cycled or the network restarts.

    SignalDefinition:
      type: object
      required: [id, name, unit, decimals, bitLabels]
      properties:
        id:
          type: string
          description: >-
            One of `outputFrequency` (Hz), `speedReference` (Hz), `outputCurrent` (A),
            `outputVoltage` (V), `dcBusVoltage` (V), `motorSpeed` (rpm), `load` (% of rated load),
            `torque` (%), `power` (kW), `heatsinkTemperature` (°C), `inputs`, `outputs` and
            `status`. Frequency and speed are never negative. Bits 0 to 4 of `status` are: running,
            lowering, run command, alarm, fault. Running includes load float at 0 Hz.
        name: { type: string }
        unit:
          type: string
          description: Empty for a bit field.
        decimals: { type: integer, minimum: 0 }
        bitLabels:
          type: [array, 'null']
          items: { type: string }
          description: The labels of a bit field, from bit 0.

    SignalList:
      type: object
      required: [signals]
      properties:
        signals:
          type: array
          items: { $ref: '#/components/schemas/SignalDefinition' }

    SignalValues:
      type: object
      description: Values by signal id.
      additionalProperties: { type: number }

    MonitorSample:
      type: object
      required: [signal, value, unit, ts]
      properties:
        signal:
          type: string
          description: A signal id.
        value: { type: number }
        unit: { type: string }
        ts:
          type: number
          description: >-
            Milliseconds since the Unix epoch on the module clock. All samples of one tick share it.

    ParameterOption:
      type: object
      required: [value, label]
      properties:
        value: { type: number }
        label: { type: string }

    Parameter:
      type: object
      required:
        [
          code,
          name,
          description,
          group,
          value,
          unit,
          min,
          max,
          default,
          step,
          decimals,
          options,
          quickSettingGroup,
          writableWhileRunning,
          isSafetyRelevant,
          isReadOnly,
        ]
      properties:
        code:
          type: string
          description: Upper case, such as `B01-02`.
        name: { type: string }
        description: { type: string }
        group:
          type: string
          description: The display name of the group, such as `Speeds`.
        value: { type: number }
        unit:
          type: string
          description: Empty without a unit.
        min: { type: number }
        max: { type: number }
        default: { type: number }
        step:
          type: number
          exclusiveMinimum: 0
          description: A valid value is `min` plus a whole multiple of `step`.
        decimals:
          type: integer
          minimum: 0
          description: The decimal places of `step`.
        options:
          type: [array, 'null']
          items: { $ref: '#/components/schemas/ParameterOption' }
          description: The only valid values of an enumeration.
        quickSettingGroup:
          type: [string, 'null']
          description: The heading under which Quick Settings shows the parameter.
        writableWhileRunning: { type: boolean }
        isSafetyRelevant: { type: boolean }
        isReadOnly: { type: boolean }

    ParameterList:
      type: object
      required: [parameters]
      properties:
        parameters:
          type: array
          items: { $ref: '#/components/schemas/Parameter' }
          description: Ordered by code.

    ParameterWrite:
      type: object
      required: [value, expectedValue]
      properties:
        value: { type: number }
        expectedValue:
          type: number
          description: The value that the user saw.

    FaultKind:
      type: string
      enum: [fault, alarm]

    CorrectiveStep:
      type: object
      required: [text, parameterCodes]
      properties:
        text: { type: string }
        parameterCodes:
          type: array
          items: { type: string }
          description: The parameters that the step mentions.

    FaultDefinition:
      type: object
      description: 'The key is `code` and `kind`: one code can be both a fault and an alarm.'
      required: [code, kind, name, description, steps]
      properties:
        code: { type: string }
        kind: { $ref: '#/components/schemas/FaultKind' }
        name: { type: string }
        description: { type: string }
        steps:
          type: array
          items: { $ref: '#/components/schemas/CorrectiveStep' }

    FaultCatalog:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/FaultDefinition' }

    ActiveFault:
      allOf:
        - { $ref: '#/components/schemas/FaultDefinition' }
        - type: object
          required: [index, occurredAt, runIndex, signals]
          properties:
            index:
              type: integer
              description: The index of its entry in the fault or alarm log.
            occurredAt: { type: string, format: date-time }
            runIndex: { type: [integer, 'null'] }
            signals: { $ref: '#/components/schemas/SignalValues' }

    ActiveFaults:
      type: object
      required: [fault, alarms]
      properties:
        fault:
          oneOf:
            - { $ref: '#/components/schemas/ActiveFault' }
            - { type: 'null' }
        alarms:
          type: array
          items: { $ref: '#/components/schemas/ActiveFault' }

    FaultResetRequest:
      type: object
      required: [code]
      properties:
        code:
          type: string
          description: The code of the fault that the user saw.

    KeypadKey:
      type: string
      enum: [up, down, left, right, enter, escape]

    KeypadCursor:
      type: object
      required: [row, column]
      properties:
        row: { type: integer, minimum: 0, maximum: 1 }
        column: { type: integer, minimum: 0, maximum: 15 }

    KeypadPendingWrite:
      type: object
      required: [code, name, unit, decimals, options, oldValue, newValue, isSafetyRelevant]
      properties:
        code: { type: string }
        name: { type: string }
        unit: { type: string }
        decimals: { type: integer, minimum: 0 }
        options:
          type: [array, 'null']
          items: { $ref: '#/components/schemas/ParameterOption' }
        oldValue:
          type: number
          description: The value in the drive now.
        newValue: { type: number }
        isSafetyRelevant: { type: boolean }

    KeypadState:
      type: object
      required: [lines, cursor, displayId, pendingWrite]
      properties:
        lines:
          type: array
          items: { type: string, minLength: 16, maxLength: 16 }
          minItems: 2
          maxItems: 2
        cursor:
          oneOf:
            - { $ref: '#/components/schemas/KeypadCursor' }
            - { type: 'null' }
        displayId:
          type: string
          description: >-
            Opaque. Changes with every accepted press, with a power cycle, and when the drive value
            of the displayed parameter changes. A live reading in `lines` does not change it.
        pendingWrite:
          oneOf:
            - { $ref: '#/components/schemas/KeypadPendingWrite' }
            - { type: 'null' }
          description: What `enter` would store now. While it is null, no key stores anything.

    KeypadPress:
      type: object
      required: [key, expectedDisplay]
      properties:
        key: { $ref: '#/components/schemas/KeypadKey' }
        expectedDisplay:
          type: string
          description: The `displayId` that the user saw.

    LogRange:
      type: object
      description: >-
        Indexes start at 1, have no gaps and are never reused within one `logId`. An empty log has
        `firstIndex` 1 and `lastIndex` 0. `firstIndex` above 1 means that entries were overwritten.
      required: [logId, firstIndex, lastIndex, capacity]
      properties:
        logId:
          type: string
          description: >-
            Changes when the log is reset or renumbered. The client then discards its copy.
        firstIndex: { type: integer, minimum: 1 }
        lastIndex: { type: integer, minimum: 0 }
        capacity:
          type: integer
          minimum: 1
          description: The maximum number of entries.

    FaultLogEntry:
      type: object
      description: An entry of the fault or alarm log. Only `clearedAt` ever changes, once.
      required: [index, code, kind, occurredAt, clearedAt, runIndex, signals]
      properties:
        index: { type: integer, minimum: 1 }
        code: { type: string }
        kind: { $ref: '#/components/schemas/FaultKind' }
        occurredAt: { type: string, format: date-time }
        clearedAt: { type: [string, 'null'], format: date-time }
        runIndex:
          type: [integer, 'null']
          description: >-
            The run in progress at the trip. That run is logged when it ends, and can have been
            overwritten since.
        signals: { $ref: '#/components/schemas/SignalValues' }

    FaultLogPage:
      allOf:
        - { $ref: '#/components/schemas/LogRange' }
        - type: object
          required: [entries]
          properties:
            entries:
              type: array
              items: { $ref: '#/components/schemas/FaultLogEntry' }

    RunDirection:
      type: string
      enum: [up, down]

    RunLogEntry:
      type: object
      description: Logged when the run ends.
      required: [index, startAt, durationS, direction, maxLoadPct, maxCurrentA]
      properties:
        index: { type: integer, minimum: 1 }
        startAt: { type: string, format: date-time }
        durationS:
          type: number
          minimum: 0
          description: Includes load float.
        direction: { $ref: '#/components/schemas/RunDirection' }
        maxLoadPct: { type: integer, minimum: 0 }
        maxCurrentA: { type: number, minimum: 0 }

    RunLogPage:
      allOf:
        - { $ref: '#/components/schemas/LogRange' }
        - type: object
          required: [entries]
          properties:
            entries:
              type: array
              items: { $ref: '#/components/schemas/RunLogEntry' }

    TrendLogEntry:
      type: object
      required:
        [
          index,
          id,
          runIndex,
          startAt,
          channels,
          sampleHz,
          sampleCount,
          sizeBytes,
          preRunS,
          postRunS,
          tripOffsetS,
          tripCode,
        ]
      properties:
        index: { type: integer, minimum: 1 }
        id:
          type: integer
          minimum: 1
          description: For `GET /trend/{id}`. Never reused, also after a reset of the log.
        runIndex: { type: integer, minimum: 1 }
        startAt:
          type: string
          format: date-time
          description: The start of the run, which is `preRunS` after the first sample.
        channels:
          type: array
          items: { type: string }
          description: Signal ids, in the order of the file.
        sampleHz: { type: number, exclusiveMinimum: 0 }
        sampleCount:
          type: integer
          minimum: 1
          description: Samples per channel.
        sizeBytes:
          type: integer
          description: 4 × `sampleCount` × the number of channels.
        preRunS: { type: number }
        postRunS: { type: number }
        tripOffsetS:
          type: [number, 'null']
          description: Seconds from the first sample to the fault that ended the run.
        tripCode:
          type: [string, 'null']
          description: The code of that fault.

    TrendLogPage:
      allOf:
        - { $ref: '#/components/schemas/LogRange' }
        - type: object
          required: [usedBytes, capacityBytes, entries]
          properties:
            usedBytes: { type: integer, minimum: 0 }
            capacityBytes: { type: integer, minimum: 1 }
            entries:
              type: array
              items: { $ref: '#/components/schemas/TrendLogEntry' }

    LoadBin:
      type: object
      required: [loadPct, runSeconds]
      properties:
        loadPct: { type: integer, minimum: 0 }
        runSeconds:
          type: number
          minimum: 0
          description: The total duration of the runs with this `maxLoadPct`.

    Usage:
      type: object
      description: Lifetime counters. Neither a log rollover nor a log reset lowers them.
      required: [runSeconds, runCount, powerOnSeconds, loadBins]
      properties:
        runSeconds: { type: number, minimum: 0 }
        runCount: { type: integer, minimum: 0 }
        powerOnSeconds: { type: number, minimum: 0 }
        loadBins:
          type: array
          items: { $ref: '#/components/schemas/LoadBin' }
          description: Ordered by load. Empty bins are omitted.

    HoistClass:
      type: string
      enum: [M3, M4, M5, M6, M7, M8]

    LoadSpectrum:
      type: string
      enum: [L1, L2, L3, L4]

    BaselineKind:
      type: string
      enum: [new, logbook, estimate, overhaul]

    BaselineInput:
      type: object
      description: >-
        States that on `date` the hoist had used `baselineFullLoadH` full-load hours.
      required: [id, kind, date, baselineFullLoadH]
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
          description: Chosen by the client.
        kind: { $ref: '#/components/schemas/BaselineKind' }
        date: { type: string, format: date }
        baselineFullLoadH:
          type: number
          minimum: 0
          description: 0 for `new` and `overhaul`.

    Baseline:
      allOf:
        - { $ref: '#/components/schemas/BaselineInput' }
        - type: object
          required: [recordedAtBaselineH, previousDesignLifeH]
          properties:
            recordedAtBaselineH:
              type: number
              minimum: 0
              description: >-
                Set by the module: the full-load hours of its load bins when it stored the baseline.
            previousDesignLifeH:
              type: [number, 'null']
              description: >-
                Set by the module: the design life before it stored the baseline, so that removing
                an overhaul can restore it.

    DutyRating:
      type: object
      required: [hoistClass, designSpectrum, ratedLoadKg, designLifeH]
      properties:
        hoistClass: { $ref: '#/components/schemas/HoistClass' }
        designSpectrum: { $ref: '#/components/schemas/LoadSpectrum' }
        ratedLoadKg: { type: number, exclusiveMinimum: 0 }
        designLifeH: { type: number, exclusiveMinimum: 0 }

    DutyInput:
      allOf:
        - { $ref: '#/components/schemas/DutyRating' }
        - type: object
          required: [baselines]
          properties:
            baselines:
              type: array
              items: { $ref: '#/components/schemas/BaselineInput' }
              minItems: 1
              maxItems: 100
              description: Oldest first.

    Duty:
      allOf:
        - { $ref: '#/components/schemas/DutyRating' }
        - type: object
          required: [baselines]
          properties:
            baselines:
              type: array
              items: { $ref: '#/components/schemas/Baseline' }
              minItems: 1
              description: Oldest first. The last one counts.

    DutyRecord:
      type: object
      required: [revision, duty]
      properties:
        revision: { type: integer, minimum: 0 }
        duty:
          oneOf:
            - { $ref: '#/components/schemas/Duty' }
            - { type: 'null' }
          description: Null before commissioning.

    DutyWrite:
      type: object
      required: [revision, duty]
      properties:
        revision:
          type: integer
          minimum: 0
          description: The revision that the user saw.
        duty: { $ref: '#/components/schemas/DutyInput' }

    InspectionType:
      type: string
      enum: [daily, frequent, periodic]

    InspectionResult:
      type: string
      enum: [pass, fail, na]

    InspectionItem:
      type: object
      required: [label, result]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        result: { $ref: '#/components/schemas/InspectionResult' }

    InspectionContent:
      type: object
      required: [editId, createdAt, date, type, inspector, items, notes, nextDue]
      properties:
        editId:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
          description: >-
            Chosen by the phone for each save. It identifies a repeated PUT, and lets a phone
            recognise its own save after a lost response.
        createdAt:
          type: string
          format: date-time
          description: Set by the phone. Orders inspections of the same date.
        date: { type: string, format: date }
        type: { $ref: '#/components/schemas/InspectionType' }
        inspector: { type: string, minLength: 2, maxLength: 4 }
        items:
          type: array
          items: { $ref: '#/components/schemas/InspectionItem' }
          maxItems: 100
        notes: { type: string, maxLength: 2000 }
        nextDue:
          type: [string, 'null']
          format: date
          description: Not before `date`.

    Inspection:
      allOf:
        - { $ref: '#/components/schemas/InspectionContent' }
        - type: object
          required: [id, revision]
          properties:
            id:
              type: string
              minLength: 1
              maxLength: 64
              pattern: ^[A-Za-z0-9-]+$
            revision:
              type: integer
              minimum: 1
              description: The store revision of its last change.

    InspectionTombstone:
      type: object
      required: [id, revision]
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[A-Za-z0-9-]+$
        revision: { type: integer, minimum: 1 }

    InspectionPage:
      type: object
      required: [storeId, lastRevision, hasMore, inspections, tombstones]
      properties:
        storeId:
          type: string
          description: >-
            Changes when the store is reset. The client then lists from revision 0 and sends the
            records that the module lacks.
        lastRevision:
          type: integer
          minimum: 0
          description: >-
            The highest revision that this page covers: the `afterRevision` of the next request.
        hasMore: { type: boolean }
        inspections:
          type: array
          items: { $ref: '#/components/schemas/Inspection' }
        tombstones:
          type: array
          items: { $ref: '#/components/schemas/InspectionTombstone' }

    InspectionWrite:
      type: object
      required: [storeId, revision, inspection]
      properties:
        storeId:
          type: string
          description: The store to which `revision` refers.
        revision:
          type: integer
          minimum: 0
          description: The revision of the record that was edited; 0 for a new record.
        inspection: { $ref: '#/components/schemas/InspectionContent' }

    ParameterValue:
      type: object
      required: [code, value]
      properties:
        code: { type: string, minLength: 1 }
        value: { type: number }

    ParameterSetHeader:
      type: object
      required: [name, kind, driveModel, firmware, createdAt, source, sourceSerial]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
          description: Unique on the module, ignoring case and surrounding spaces.
        kind:
          type: string
          enum: [user, backup, commissioning]
          description: >-
            Why the set was made: on request, before a set write, or by the setup wizard.
        driveModel: { type: string, minLength: 1 }
        firmware: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        source:
          type: string
          enum: [drive, file]
        sourceSerial:
          type: [string, 'null']
          description: The module from which the values were read.

    ParameterSetSummary:
      allOf:
        - { $ref: '#/components/schemas/ParameterSetHeader' }
        - type: object
          required: [id, valueCount]
          properties:
            id:
              type: string
              minLength: 1
              maxLength: 64
              pattern: ^[A-Za-z0-9-]+$
            valueCount: { type: integer, minimum: 1 }

    ParameterSetRename:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }

    ParameterSetList:
      type: object
      required: [sets, capacity]
      properties:
        sets:
          type: array
          items: { $ref: '#/components/schemas/ParameterSetSummary' }
        capacity:
          type: integer
          description: The maximum number of sets.

    ParameterSetWrite:
      allOf:
        - { $ref: '#/components/schemas/ParameterSetHeader' }
        - type: object
          required: [values]
          properties:
            values:
              type: array
              items: { $ref: '#/components/schemas/ParameterValue' }
              minItems: 1
              maxItems: 20000
              description: Each code once.

    ParameterSet:
      allOf:
        - { $ref: '#/components/schemas/ParameterSetWrite' }
        - type: object
          required: [id]
          properties:
            id:
              type: string
              minLength: 1
              maxLength: 64
              pattern: ^[A-Za-z0-9-]+$

    SettingsPatch:
      type: object
      description: An omitted field keeps its value.
      properties:
        craneName: { type: string, minLength: 1, maxLength: 40 }
        installDate: { type: string, format: date }
        clock: { type: string, format: date-time }
        incompleteWrite:
          oneOf:
            - { $ref: '#/components/schemas/IncompleteWrite' }
            - { type: 'null' }

    WifiSettings:
      type: object
      required: [ssid, password]
      properties:
        ssid:
          type: string
          minLength: 1
          maxLength: 32
          description: At most 32 bytes as UTF-8.
        password:
          type: string
          minLength: 8
          maxLength: 63
          pattern: ^[ -~]+$
          description: 'A WPA2 passphrase: printable ASCII.'

    AccessCodes:
      type: object
      required: [operatorCode, technicianCode]
      properties:
        operatorCode: { type: string, pattern: '^[0-9]{4}$' }
        technicianCode: { type: string, pattern: '^[0-9]{4}$' }

    AccessCodesWrite:
      type: object
      description: An omitted code keeps its value.
      minProperties: 1
      properties:
        operatorCode: { type: string, pattern: '^[0-9]{4}$' }
        technicianCode: { type: string, pattern: '^[0-9]{4}$' }

    CommissionRequest:
      type: object
      required: [craneName, wifi, accessCodes, installDate, clock, duty]
      properties:
        craneName: { type: string, minLength: 1, maxLength: 40 }
        wifi: { $ref: '#/components/schemas/WifiSettings' }
        accessCodes: { $ref: '#/components/schemas/AccessCodes' }
        installDate: { type: string, format: date }
        clock: { type: string, format: date-time }
        duty: { $ref: '#/components/schemas/DutyInput' }
