openapi: 3.0.3
info:
  title: Hoistline manual catalogue
  version: 1.0.0
  description: >-
    A public, read-only catalogue of drive manuals. It has no authentication
    and receives no user data.
servers:
  - url: /
security: []
paths:
  /manuals:
    get:
      operationId: listManuals
      summary: List the most recently published version of each document for a drive model
      parameters:
        - name: driveModel
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/DriveModel'
      responses:
        '200':
          description: The manuals, ordered by title. Empty for a drive model that has none.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManualList'
        '400':
          $ref: '#/components/responses/InvalidParameter'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/Unavailable'
  /manuals/{id}/file:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getManualFile
      summary: Download the PDF of a manual
      description: >-
        Supports Range, If-Range, If-None-Match and If-Match. The content under
        an id never changes.
      responses:
        '200':
          description: The whole file.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Cache-Control:
              $ref: '#/components/headers/CacheControl'
          content:
            application/pdf:
              schema:
                $ref: '#/components/schemas/FileContent'
        '206':
          description: The requested byte range, or a multipart body for several ranges.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Cache-Control:
              $ref: '#/components/headers/CacheControl'
          content:
            application/pdf:
              schema:
                $ref: '#/components/schemas/FileContent'
            multipart/byteranges:
              schema:
                $ref: '#/components/schemas/FileContent'
        '304':
          description: If-None-Match matches the ETag.
        '400':
          $ref: '#/components/responses/InvalidParameter'
        '404':
          $ref: '#/components/responses/NotFound'
        '412':
          $ref: '#/components/responses/PreconditionFailed'
        '416':
          $ref: '#/components/responses/RangeNotSatisfiable'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/Unavailable'
    head:
      operationId: headManualFile
      summary: Get the headers of the download without its body
      responses:
        '200':
          description: The headers of the whole file.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
            Cache-Control:
              $ref: '#/components/headers/CacheControl'
        default:
          description: The status that GET would return, without a body.
  /drive-models:
    get:
      operationId: listDriveModels
      summary: List the drive models that have at least one manual
      responses:
        '200':
          description: The drive models, ordered by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriveModelList'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/Unavailable'
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers and has been migrated
      responses:
        '200':
          description: The server can answer requests.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/Unavailable'
components:
  schemas:
    Manual:
      type: object
      description: One published version of a document.
      required: [id, documentKey, title, kind, version, sizeBytes, sha256]
      properties:
        id:
          type: string
          format: uuid
          description: Identifies this version. Each version has its own id.
        documentKey:
          type: string
          description: Identifies the document across its versions.
          pattern: '^[A-Za-z0-9][A-Za-z0-9._-]*$'
          maxLength: 100
          example: hv4-quick-start
        title:
          type: string
          minLength: 1
          maxLength: 200
        kind:
          $ref: '#/components/schemas/ManualKind'
        version:
          type: string
          description: A label for display. It has no order; compare sha256 to detect an update.
          minLength: 1
          maxLength: 64
        sizeBytes:
          type: integer
          format: int64
          minimum: 1
          maximum: 200000000
        sha256:
          type: string
          description: The SHA-256 of the file, in lowercase hexadecimal.
          pattern: '^[0-9a-f]{64}$'
    ManualKind:
      type: string
      enum: [userManual, quickStart]
    ManualList:
      type: object
      required: [manuals]
      properties:
        manuals:
          type: array
          items:
            $ref: '#/components/schemas/Manual'
    DriveModel:
      type: string
      description: >-
        The model as the drive reports it, matched exactly. It has no control
        characters and no leading or trailing white space.
      minLength: 1
      maxLength: 64
      example: HV4-4031
    DriveModelList:
      type: object
      required: [driveModels]
      properties:
        driveModels:
          type: array
          items:
            $ref: '#/components/schemas/DriveModel'
    FileContent:
      type: string
      format: binary
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalidParameter
            - notFound
            - methodNotAllowed
            - preconditionFailed
            - rangeNotSatisfiable
            - internalError
            - unavailable
        message:
          type: string
          description: For developers, not for display to users.
  headers:
    ETag:
      description: A strong validator, the quoted SHA-256 of the file.
      required: true
      schema:
        type: string
        pattern: '^"[0-9a-f]{64}"$'
    CacheControl:
      description: Allows any cache to keep the file for a year without revalidation.
      required: true
      schema:
        type: string
  responses:
    InvalidParameter:
      description: A parameter is missing or malformed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    NotFound:
      description: No published manual has this id.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PreconditionFailed:
      description: If-Match does not match the ETag.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RangeNotSatisfiable:
      description: The Range header is malformed or starts past the end of the file.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    InternalError:
      description: The server failed. The cause is in its log.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unavailable:
      description: The database does not answer. The request can be retried.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
