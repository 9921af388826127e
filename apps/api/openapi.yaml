openapi: 3.0.3
info:
  title: Mizizi API
  version: 1.0.0
paths:
  /auth/code/request:
    post:
      operationId: requestCode
      description: E-mails a sign-in code. The response is the same for known and
        unknown addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a session token, and creates a Trial profile
        if none exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkey/login:
    post:
      operationId: logInWithPasskey
      description: Exchanges a signed challenge for a session token, and sets the
        profile's language.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyLoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkey/login/options:
    post:
      operationId: createPasskeyLoginOptions
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkey/register:
    post:
      operationId: registerPasskey
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/passkey/register/options:
    post:
      operationId: createPasskeyRegistrationOptions
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes the request's token.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog:
    get:
      operationId: getCatalog
      description: Returns every plant in one language, for use offline.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
          default: en
          minLength: 1
      tags:
      - catalog
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        '304':
          description: '`If-None-Match` holds the current ETag.'
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community:
    get:
      operationId: listEntries
      description: Lists approved entries, most recently published first, without
        those of hidden authors.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: language
        schema:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: type
        schema:
          enum:
          - remedy
          - plant
          type: string
          x-spec-enum-id: bbd2388d64093049
          minLength: 1
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submitEntry
      description: Submits an entry for moderation. Needs a paid plan.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A UUID that the client repeats in every retry of this request.
        required: true
      tags:
      - community
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryContentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/{id}:
    get:
      operationId: getEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntryDetail'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: editEntry
      description: Replaces a pending or rejected entry, which becomes pending.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryContentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteEntry
      description: Deletes or withdraws the caller's entry.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/{id}/hide-author:
    post:
      operationId: hideAuthor
      description: Removes the entries of this entry's author from the caller's list.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/{id}/report:
    post:
      operationId: reportEntry
      description: Reports a published entry. A second report by the same member changes
        nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/hidden-authors:
    get:
      operationId: listHiddenAuthors
      description: Lists the authors that the caller has hidden.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHiddenAuthorList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/hidden-authors/{id}:
    delete:
      operationId: unhideAuthor
      description: Shows the author with profile `id` again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /community/mine:
    get:
      operationId: listOwnEntries
      description: Lists the caller's entries in every status, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - community
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health/live:
    get:
      operationId: checkLiveness
      description: Succeeds while the process serves requests. The app uses it to
        detect a connection.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health/ready:
    get:
      operationId: checkReadiness
      description: Succeeds when PostgreSQL and Redis answer.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      description: Signs out every device, releases the e-mail address and erases
        the account's data.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/passkeys:
    get:
      operationId: listPasskeys
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: uploadImage
      description: Stores a photo. It is deleted after a day unless an entry uses
        its key.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedImage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{key}:
    get:
      operationId: getImage
      description: Returns 404 for an image that the caller may not read, as for a
        missing one.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 1934a75761ee1e9f
          default: full
          minLength: 1
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation:
    get:
      operationId: listModerationQueue
      description: Lists pending entries, longest waiting first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedQueuedEntryList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/{id}/approve:
    post:
      operationId: approveEntry
      description: Decides an entry. Returns 409 if it has changed since `revision`
        or is decided.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/{id}/reject:
    post:
      operationId: rejectEntry
      description: Decides an entry. Returns 409 if it has changed since `revision`
        or is decided.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefusalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/{id}/remove:
    post:
      operationId: removeEntry
      description: Decides an entry. Returns 409 if it has changed since `revision`
        or is decided.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefusalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: listPlans
      tags:
      - plans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PlanOffer'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /scans:
    get:
      operationId: listScans
      description: Lists identified and uncertain scans, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - scans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScanList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createScan
      description: Identifies a photo. Only an identified or uncertain scan uses quota.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A UUID that the client repeats in every retry of this request.
        required: true
      tags:
      - scans
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanResponse'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /scans/{id}:
    get:
      operationId: getScan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scan'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteScan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /scans/deletions:
    get:
      operationId: listScanDeletions
      description: Lists the caller's deleted scans, most recently deleted first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - scans
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScanDeletionList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscriptions/verify:
    post:
      operationId: verifyReceipt
      description: Verifies a store receipt and applies its plan. Repeating the call
        changes nothing.
      tags:
      - subscriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads:
    get:
      operationId: listThreads
      description: Lists the threads that have a reply, most recently used first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createThread
      description: Creates an empty thread. Its first question becomes its title.
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewThreadRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{id}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateThread
      description: Renames the thread, or changes the plant that it is attached to.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedThreadUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteThread
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{id}/messages:
    get:
      operationId: listMessages
      description: Lists a thread's messages, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: askQuestion
      description: Answers a question. An emergency is answered even at zero quota,
        and uses none.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A UUID that the client repeats in every retry of this request.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ApprovalRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        revision:
          type: integer
          description: The revision that the moderator read.
      required:
      - revision
    Author:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    Candidate:
      type: object
      description: Describes the output of `scans.rendering.render_candidate`.
      properties:
        name:
          type: string
          description: The scientific name.
        confidence:
          type: number
          format: double
        plantId:
          type: string
          nullable: true
          description: Null for a poisonous species outside the catalog.
        commonName:
          type: string
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          type: string
          x-spec-enum-id: 70325d3535c535ee
        features:
          type: string
        referencePhotos:
          type: array
          items:
            $ref: '#/components/schemas/ReferencePhoto'
      required:
      - commonName
      - confidence
      - features
      - name
      - plantId
      - referencePhotos
      - toxicity
    Catalog:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        version:
          type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        plants:
          type: array
          items:
            $ref: '#/components/schemas/Plant'
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/Term'
        drugClasses:
          type: array
          items:
            $ref: '#/components/schemas/Term'
      required:
      - conditions
      - drugClasses
      - language
      - plants
      - version
    CatalogMatch:
      type: object
      description: The catalog taxon that `plantName` refers to.
      properties:
        plantId:
          type: string
        scientificName:
          type: string
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          type: string
          x-spec-enum-id: 70325d3535c535ee
      required:
      - plantId
      - scientificName
      - toxicity
    CatalogWarnings:
      type: object
      description: Describes the catalog's warnings, in the reader's language.
      properties:
        commonName:
          type: string
        safety:
          type: string
          description: Markdown.
        contraindications:
          type: array
          items:
            type: string
      required:
      - commonName
      - contraindications
      - safety
    CodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
          default: en
      required:
      - email
    CodeVerificationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
          default: en
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Entry:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        author:
          allOf:
          - $ref: '#/components/schemas/Author'
          nullable: true
          description: Null for a former member.
        type:
          enum:
          - remedy
          - plant
          type: string
          x-spec-enum-id: bbd2388d64093049
        plantName:
          type: string
        catalogMatch:
          allOf:
          - $ref: '#/components/schemas/CatalogMatch'
          nullable: true
        title:
          type: string
        preparation:
          type: string
          readOnly: true
          description: Empty for a poisonous plant, except to the author and moderators.
        uses:
          type: string
        cautions:
          type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - pending
          - approved
          - rejected
          - removed
          type: string
          x-spec-enum-id: dc3e42883c46a411
        rejectReason:
          type: string
          nullable: true
        reportCount:
          type: integer
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - catalogMatch
      - cautions
      - createdAt
      - id
      - language
      - photoKeys
      - plantName
      - preparation
      - rejectReason
      - reportCount
      - revision
      - status
      - title
      - type
      - uses
    EntryContentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        type:
          enum:
          - remedy
          - plant
          type: string
          x-spec-enum-id: bbd2388d64093049
        plantName:
          type: string
          minLength: 2
          maxLength: 120
        title:
          type: string
          minLength: 5
          maxLength: 80
        preparation:
          type: string
          default: ''
          maxLength: 2000
        uses:
          type: string
          default: ''
          maxLength: 2000
        cautions:
          type: string
          minLength: 10
          maxLength: 1000
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 3
      required:
      - cautions
      - language
      - plantName
      - title
      - type
    EntryDetail:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        author:
          allOf:
          - $ref: '#/components/schemas/Author'
          nullable: true
          description: Null for a former member.
        type:
          enum:
          - remedy
          - plant
          type: string
          x-spec-enum-id: bbd2388d64093049
        plantName:
          type: string
        catalogMatch:
          allOf:
          - $ref: '#/components/schemas/CatalogMatch'
          nullable: true
        title:
          type: string
        preparation:
          type: string
          readOnly: true
          description: Empty for a poisonous plant, except to the author and moderators.
        uses:
          type: string
        cautions:
          type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - pending
          - approved
          - rejected
          - removed
          type: string
          x-spec-enum-id: dc3e42883c46a411
        rejectReason:
          type: string
          nullable: true
        reportCount:
          type: integer
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        catalogWarnings:
          allOf:
          - $ref: '#/components/schemas/CatalogWarnings'
          nullable: true
          readOnly: true
        isReported:
          type: boolean
          description: Whether the reader has reported the entry since its last decision.
          readOnly: true
      required:
      - author
      - catalogMatch
      - catalogWarnings
      - cautions
      - createdAt
      - id
      - isReported
      - language
      - photoKeys
      - plantName
      - preparation
      - rejectReason
      - reportCount
      - revision
      - status
      - title
      - type
      - uses
    Error:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        code:
          enum:
          - validation_failed
          - invalid_code
          - invalid_image
          - invalid_passkey
          - invalid_receipt
          - not_authenticated
          - quota_exceeded
          - paid_plan_required
          - forbidden
          - not_found
          - method_not_allowed
          - conflict
          - receipt_in_use
          - payload_too_large
          - image_too_large
          - unsupported_media_type
          - rate_limited
          - server_error
          - service_unavailable
          - store_not_configured
          type: string
          x-spec-enum-id: 527ea4a7f6c0ccf9
        detail:
          type: string
          description: English text for developers.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        planState:
          $ref: '#/components/schemas/PlanState'
        retryAfterSeconds:
          type: integer
        isAccountDeleted:
          type: boolean
          description: 'With 401: the phone must erase its copy of the account''s
            data.'
      required:
      - code
      - detail
    Exchange:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        question:
          $ref: '#/components/schemas/Message'
        reply:
          $ref: '#/components/schemas/Message'
        thread:
          $ref: '#/components/schemas/Thread'
        planState:
          $ref: '#/components/schemas/PlanState'
      required:
      - planState
      - question
      - reply
      - thread
    HiddenAuthor:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        author:
          $ref: '#/components/schemas/Author'
      required:
      - author
    ImageUploadRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        image:
          type: string
          format: binary
          description: A JPEG, PNG or WebP file of at most 1.5 MiB and 25 megapixels.
      required:
      - image
    Interaction:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        drugClass:
          type: string
        drugClassLabel:
          type: string
        effect:
          enum:
          - interaction
          - possible_interaction
          - no_effect_found
          type: string
          x-spec-enum-id: 7d3bb5fc6c79a29d
        text:
          type: string
        sourceNumbers:
          type: array
          items:
            type: integer
      required:
      - drugClass
      - drugClassLabel
      - effect
      - sourceNumbers
      - text
    Message:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        role:
          enum:
          - user
          - assistant
          type: string
          x-spec-enum-id: da623bca3e193af6
        text:
          type: string
          description: Markdown in a reply; plain text in a question.
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        createdAt:
          type: string
          format: date-time
        replyType:
          enum:
          - emergency
          - dose_refusal
          - referral
          - answer
          - clarification
          - null
          type: string
          x-spec-enum-id: 922ba7de765a4ce5
          nullable: true
        scientificNames:
          type: array
          items:
            type: string
        safetyNotes:
          type: array
          items:
            type: string
        followUps:
          type: array
          items:
            type: string
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        imageUrls:
          type: array
          items:
            type: string
        referencePhotos:
          type: array
          items:
            $ref: '#/components/schemas/ReplyPhoto'
        countsAsQuery:
          type: boolean
      required:
      - countsAsQuery
      - createdAt
      - followUps
      - id
      - imageUrls
      - language
      - referencePhotos
      - replyType
      - role
      - safetyNotes
      - scientificNames
      - sources
      - text
      - threadId
    NewThreadRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        plantName:
          type: string
          nullable: true
          minLength: 1
          description: A catalog taxon, or null.
          maxLength: 120
    PaginatedEntryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        nextCursor:
          type: string
          nullable: true
    PaginatedHiddenAuthorList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HiddenAuthor'
        nextCursor:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
    PaginatedQueuedEntryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedScanDeletionList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScanDeletion'
        nextCursor:
          type: string
          nullable: true
    PaginatedScanList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Scan'
        nextCursor:
          type: string
          nullable: true
    PaginatedThreadList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        nextCursor:
          type: string
          nullable: true
    Passkey:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyLoginRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        credential:
          type: object
          additionalProperties: {}
          description: The credential, in WebAuthn's JSON form.
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
      required:
      - credential
    PasskeyOptions:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        publicKey:
          type: object
          additionalProperties: {}
          description: The options, in WebAuthn's JSON form.
      required:
      - publicKey
    PasskeyRegistrationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        credential:
          type: object
          additionalProperties: {}
          description: The credential, in WebAuthn's JSON form.
        name:
          type: string
          default: ''
          maxLength: 60
      required:
      - credential
    PatchedProfileUpdateRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 40
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
    PatchedThreadUpdateRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        plantName:
          type: string
          nullable: true
          minLength: 1
          description: A catalog taxon, or null.
          maxLength: 120
        title:
          type: string
          minLength: 1
          maxLength: 60
    PlanOffer:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        plan:
          enum:
          - trial
          - practitioner
          - institution
          type: string
          x-spec-enum-id: ef24d2864f0bc24c
        scanLimit:
          type: integer
        queryLimit:
          type: integer
        isFairUse:
          type: boolean
        periodDays:
          type: integer
          nullable: true
        productId:
          type: string
          nullable: true
      required:
      - isFairUse
      - periodDays
      - plan
      - productId
      - queryLimit
      - scanLimit
    PlanState:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        plan:
          enum:
          - trial
          - practitioner
          - institution
          type: string
          x-spec-enum-id: ef24d2864f0bc24c
        planExpiresAt:
          type: string
          format: date-time
          nullable: true
        periodResetsAt:
          type: string
          format: date-time
          nullable: true
        scans:
          $ref: '#/components/schemas/Quota'
        queries:
          $ref: '#/components/schemas/Quota'
      required:
      - periodResetsAt
      - plan
      - planExpiresAt
      - queries
      - scans
    Plant:
      type: object
      description: A monograph in one language. A number in square brackets refers
        to `sources`.
      properties:
        plantId:
          type: string
        scientificName:
          type: string
        commonName:
          type: string
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          type: string
          x-spec-enum-id: 70325d3535c535ee
        rank:
          enum:
          - species
          - genus
          type: string
          x-spec-enum-id: 144abd10b7320ae3
        family:
          type: string
        synonyms:
          type: array
          items:
            type: string
        localNames:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: By language tag.
        unverifiedNames:
          type: array
          items:
            type: string
        summary:
          type: string
        features:
          type: string
        similarSpecies:
          type: array
          items:
            $ref: '#/components/schemas/SimilarSpecies'
        species:
          type: array
          items:
            $ref: '#/components/schemas/PlantLink'
          description: Empty unless `rank` is genus.
        safety:
          type: string
          description: Markdown. Show it with `contraindications`.
        contraindications:
          type: array
          items:
            type: string
        interactions:
          type: array
          items:
            $ref: '#/components/schemas/Interaction'
        exposureAdvice:
          type: string
          description: Markdown. Empty unless the plant is poisonous.
        uses:
          type: string
          description: Markdown, with the same content as `useDetails`.
        useDetails:
          type: array
          items:
            $ref: '#/components/schemas/UseDetail'
        preparation:
          type: string
          description: Markdown. Empty for a poisonous plant.
        dosage:
          type: string
          description: Markdown. Empty for a poisonous plant.
        conditionIds:
          type: array
          items:
            type: string
          description: The complaints for which it may be offered.
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        sectionSourceNumbers:
          $ref: '#/components/schemas/SectionSourceNumbers'
        referencePhotos:
          type: array
          items:
            $ref: '#/components/schemas/ReferencePhoto'
        isIdentifiable:
          type: boolean
        safetyVersion:
          type: string
          description: The same in every language.
        reviewStatus:
          enum:
          - model_written
          - clinically_reviewed
          type: string
          x-spec-enum-id: f71a45ab81eae49b
      required:
      - commonName
      - conditionIds
      - contraindications
      - dosage
      - exposureAdvice
      - family
      - features
      - interactions
      - isIdentifiable
      - localNames
      - plantId
      - preparation
      - rank
      - referencePhotos
      - reviewStatus
      - safety
      - safetyVersion
      - scientificName
      - sectionSourceNumbers
      - similarSpecies
      - sources
      - species
      - summary
      - synonyms
      - toxicity
      - unverifiedNames
      - useDetails
      - uses
    PlantLink:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        plantId:
          type: string
        scientificName:
          type: string
        commonName:
          type: string
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          type: string
          x-spec-enum-id: 70325d3535c535ee
      required:
      - commonName
      - plantId
      - scientificName
      - toxicity
    PlantResult:
      type: object
      description: A catalog page as an identified scan showed it.
      properties:
        plantId:
          type: string
        scientificName:
          type: string
        commonName:
          type: string
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          type: string
          x-spec-enum-id: 70325d3535c535ee
        rank:
          enum:
          - species
          - genus
          type: string
          x-spec-enum-id: 144abd10b7320ae3
        family:
          type: string
        synonyms:
          type: array
          items:
            type: string
        localNames:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: By language tag.
        unverifiedNames:
          type: array
          items:
            type: string
        summary:
          type: string
        features:
          type: string
        similarSpecies:
          type: array
          items:
            $ref: '#/components/schemas/SimilarSpecies'
        species:
          type: array
          items:
            $ref: '#/components/schemas/PlantLink'
          description: Empty unless `rank` is genus.
        safety:
          type: string
          description: Markdown. Show it with `contraindications`.
        contraindications:
          type: array
          items:
            type: string
        interactions:
          type: array
          items:
            $ref: '#/components/schemas/Interaction'
        exposureAdvice:
          type: string
          description: Markdown. Empty unless the plant is poisonous.
        uses:
          type: string
          description: Markdown, with the same content as `useDetails`.
        useDetails:
          type: array
          items:
            $ref: '#/components/schemas/UseDetail'
        preparation:
          type: string
          description: Markdown. Empty for a poisonous plant.
        dosage:
          type: string
          description: Markdown. Empty for a poisonous plant.
        conditionIds:
          type: array
          items:
            type: string
          description: The complaints for which it may be offered.
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        sectionSourceNumbers:
          $ref: '#/components/schemas/SectionSourceNumbers'
        referencePhotos:
          type: array
          items:
            $ref: '#/components/schemas/ReferencePhoto'
        isIdentifiable:
          type: boolean
        safetyVersion:
          type: string
          description: The same in every language.
        reviewStatus:
          enum:
          - model_written
          - clinically_reviewed
          type: string
          x-spec-enum-id: f71a45ab81eae49b
        id:
          type: string
          format: uuid
        scanId:
          type: string
          format: uuid
        confidence:
          type: number
          format: double
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        imageUrls:
          type: array
          items:
            type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        cachedAt:
          type: string
          format: date-time
      required:
      - cachedAt
      - candidates
      - commonName
      - conditionIds
      - confidence
      - contraindications
      - dosage
      - exposureAdvice
      - family
      - features
      - id
      - imageUrls
      - interactions
      - isIdentifiable
      - language
      - localNames
      - plantId
      - preparation
      - rank
      - referencePhotos
      - reviewStatus
      - safety
      - safetyVersion
      - scanId
      - scientificName
      - sectionSourceNumbers
      - similarSpecies
      - sources
      - species
      - summary
      - synonyms
      - toxicity
      - unverifiedNames
      - useDetails
      - uses
    Profile:
      type: object
      description: Serializes an `AccountState`.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        role:
          enum:
          - user
          - moderator
          type: string
          x-spec-enum-id: 9fe77243b302b1cf
        createdAt:
          type: string
          format: date-time
        planState:
          $ref: '#/components/schemas/PlanState'
        subscription:
          allOf:
          - $ref: '#/components/schemas/Subscription'
          nullable: true
      required:
      - createdAt
      - displayName
      - email
      - id
      - language
      - planState
      - role
      - subscription
    QuestionRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    QueuedEntry:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        author:
          allOf:
          - $ref: '#/components/schemas/Author'
          nullable: true
          description: Null for a former member.
        type:
          enum:
          - remedy
          - plant
          type: string
          x-spec-enum-id: bbd2388d64093049
        plantName:
          type: string
        catalogMatch:
          allOf:
          - $ref: '#/components/schemas/CatalogMatch'
          nullable: true
        title:
          type: string
        preparation:
          type: string
          readOnly: true
          description: Empty for a poisonous plant, except to the author and moderators.
        uses:
          type: string
        cautions:
          type: string
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - pending
          - approved
          - rejected
          - removed
          type: string
          x-spec-enum-id: dc3e42883c46a411
        rejectReason:
          type: string
          nullable: true
        reportCount:
          type: integer
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        reports:
          type: array
          items:
            $ref: '#/components/schemas/Report'
      required:
      - author
      - catalogMatch
      - cautions
      - createdAt
      - id
      - language
      - photoKeys
      - plantName
      - preparation
      - rejectReason
      - reportCount
      - reports
      - revision
      - status
      - title
      - type
      - uses
    Quota:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        used:
          type: integer
        limit:
          type: integer
        remaining:
          type: integer
      required:
      - limit
      - remaining
      - used
    ReceiptRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 9e14524ad698e4af
        receipt:
          type: string
          minLength: 1
          description: Apple's signed transaction, or Google's purchase token.
          maxLength: 20000
          pattern: ^[A-Za-z0-9_-][A-Za-z0-9_.-]*$
      required:
      - receipt
      - store
    ReferencePhoto:
      type: object
      description: Describes `ReferencePhotoData`.
      properties:
        imageKey:
          type: string
          format: uuid
        url:
          type: string
        author:
          type: string
        licence:
          type: string
        sourcePage:
          type: string
      required:
      - author
      - imageKey
      - licence
      - sourcePage
      - url
    RefusalRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        revision:
          type: integer
          description: The revision that the moderator read.
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
      - revision
    ReplyPhoto:
      type: object
      description: Describes `ReferencePhotoData`.
      properties:
        imageKey:
          type: string
          format: uuid
        url:
          type: string
        author:
          type: string
        licence:
          type: string
        sourcePage:
          type: string
        scientificName:
          type: string
      required:
      - author
      - imageKey
      - licence
      - scientificName
      - sourcePage
      - url
    Report:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        reason:
          enum:
          - dangerous
          - inaccurate
          - offensive
          - spam
          - other
          type: string
          x-spec-enum-id: 8be1be25f5bc890c
        details:
          type: string
          maxLength: 500
      required:
      - reason
    ReportRequest:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        reason:
          enum:
          - dangerous
          - inaccurate
          - offensive
          - spam
          - other
          type: string
          x-spec-enum-id: 8be1be25f5bc890c
        details:
          type: string
          maxLength: 500
      required:
      - reason
    Scan:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - identified
          - uncertain
          - no_plant
          type: string
          x-spec-enum-id: 756d03ad8e864fa5
        imageKey:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        language:
          enum:
          - en
          - fr
          - sw
          - pt
          type: string
          x-spec-enum-id: b028a8ffcf692d29
        confidence:
          type: number
          format: double
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        poisonWarnings:
          type: array
          items:
            $ref: '#/components/schemas/Candidate'
        photoTip:
          enum:
          - blank
          - dark
          - blurred
          - not_plant
          - unknown_plant
          - null
          type: string
          x-spec-enum-id: d0da3a7e600f4fd6
          nullable: true
        isDemo:
          type: boolean
        result:
          allOf:
          - $ref: '#/components/schemas/PlantResult'
          nullable: true
      required:
      - candidates
      - confidence
      - createdAt
      - id
      - imageKey
      - isDemo
      - language
      - photoTip
      - poisonWarnings
      - result
      - status
    ScanDeletion:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        scanId:
          type: string
          format: uuid
      required:
      - scanId
    ScanResponse:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        scan:
          $ref: '#/components/schemas/Scan'
        planState:
          $ref: '#/components/schemas/PlanState'
      required:
      - planState
      - scan
    SectionSourceNumbers:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        uses:
          type: array
          items:
            type: integer
        preparation:
          type: array
          items:
            type: integer
        dosage:
          type: array
          items:
            type: integer
        safety:
          type: array
          items:
            type: integer
      required:
      - dosage
      - preparation
      - safety
      - uses
    Session:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        token:
          type: string
        isNewProfile:
          type: boolean
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - isNewProfile
      - profile
      - token
    SimilarSpecies:
      type: object
      description: '`plantId`, `commonName` and `toxicity` are null for a species
        outside the catalog.'
      properties:
        plantId:
          type: string
          nullable: true
        scientificName:
          type: string
        commonName:
          type: string
          nullable: true
        toxicity:
          enum:
          - poisonous
          - caution
          - low_risk
          - not_documented
          - null
          type: string
          x-spec-enum-id: 70325d3535c535ee
          nullable: true
        difference:
          type: string
      required:
      - commonName
      - difference
      - plantId
      - scientificName
      - toxicity
    Source:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        number:
          type: integer
        shortName:
          type: string
        citation:
          type: string
        url:
          type: string
          nullable: true
      required:
      - citation
      - number
      - shortName
      - url
    Subscription:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 9e14524ad698e4af
        productId:
          type: string
        status:
          enum:
          - active
          - grace
          - expired
          type: string
          x-spec-enum-id: 61e1d0833d45ad83
        expiresAt:
          type: string
          format: date-time
        willRenew:
          type: boolean
      required:
      - expiresAt
      - productId
      - status
      - store
      - willRenew
    Term:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
        label:
          type: string
        synonyms:
          type: array
          items:
            type: string
          description: For a drug class, the names of example medicines.
      required:
      - id
      - label
      - synonyms
    Thread:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        plantName:
          type: string
          nullable: true
        lastQuestion:
          type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - lastQuestion
      - plantName
      - title
      - updatedAt
    UploadedImage:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        imageKey:
          type: string
          format: uuid
      required:
      - imageKey
    UseDetail:
      type: object
      description: |-
        Declares fields in snake_case and exchanges them in camelCase.

        Instances and `validated_data` keep the snake_case names.
      properties:
        title:
          type: string
        text:
          type: string
        evidence:
          enum:
          - clinical_data
          - small_studies
          - official_monograph
          - traditional
          type: string
          x-spec-enum-id: 6e648426d0795d5a
        evidenceLabel:
          type: string
        treatmentNotice:
          type: string
          nullable: true
        sourceNumbers:
          type: array
          items:
            type: integer
      required:
      - evidence
      - evidenceLabel
      - sourceNumbers
      - text
      - title
      - treatmentNotice
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
