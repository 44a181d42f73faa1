openapi: 3.0.3
info:
  title: Standfest API
  version: 0.2.0
  description: |
    The contract between the Standfest app and its server.

    **Pushes.** A push is a request whose body has a `client_id`, a UUID that the phone creates. The server adopts it
    as the `id` of a new record and repeats it in the reply. A repeat (same author, route and body) answers 200 with
    the stored record; anything else under that `client_id` answers 409 `client_id_conflict`. An edit has its own
    `client_id` and carries only the changed fields; `null` clears a field.

    **Clocks.** A push carries the device's time in `X-Device-Time`. When that is more than 5 minutes off, the server
    shifts the instants in the body by the difference. No stored instant is later than the time of arrival. Instants
    have millisecond precision. Calendar dates are `YYYY-MM-DD`.

    **Dated changes.** An edit of a site's rules or a scaffold's configuration appends the values that it replaces to
    `rule_changes` or `configuration_changes`, under its `edited_on`. The dates ascend strictly: an edit that is not
    dated after the last change merges into that change.

    **Access.** A non-member gets 404, a member without the right 403. Only a missing, expired or revoked token, and
    a failed login, get 401.

    **Limits.** JSON bodies 256 KB; a photo 10 MB and 40 megapixels; 500 sites a user; 1,000 scaffolds a site.
    Text lengths count Unicode code points. The server trims text and refuses U+0000.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process serves requests
      security: []
      responses:
        '200':
          description: Serving.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database and the photo directory are usable
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: register
      summary: Create an account with a password
      description: |
        409 `email_taken` when the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '201':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: login
      summary: Sign in with a password
      description: |
        401 `invalid_credentials` for a wrong password and for an unknown address alike.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic:
    post:
      operationId: requestSignInCode
      summary: Mail a single-use sign-in link that expires in 15 minutes
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: Queued; the same for known and unknown addresses.
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      description: |
        422 `invalid_code` for an unknown, used or expired code. For an address without an account and a request
        without `profile`, 422 `profile_required`, which does not consume the code.

        The first sign-in by code to an unverified account ends its password, its sessions and its deletion request.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the caller's session
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /links/sign-in:
    get:
      operationId: getSignInPage
      summary: Serve the page that opens standfest://sign-in?code=… without consuming the code
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkCode'
      responses:
        '200':
          description: The hand-over page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /links/invitation:
    get:
      operationId: getInvitationPage
      summary: Serve the page that opens standfest://invitation?code=… without consuming the code
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkCode'
      responses:
        '200':
          description: The hand-over page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /profile:
    get:
      operationId: getProfile
      summary: Get the caller's profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editProfile
      summary: Edit the caller's profile
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileEdit' }
      responses:
        '200':
          description: Applied now or before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileReply' }
        default: { $ref: '#/components/responses/Error' }
  /profile/password:
    put:
      operationId: changePassword
      summary: Set the password and revoke all other sessions
      description: |
        `current_password` is needed unless the account has no password, or the session was created from a sign-in
        code in the last hour. Otherwise 422 with the field error `required` or `incorrect`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /profile/email-verification:
    post:
      operationId: verifyEmail
      summary: Verify the caller's address with a code from `POST /auth/magic`
      description: |
        Consumes the code, and keeps the password, the sessions and a deletion request. 422 `invalid_code` for an
        unknown, used or expired code, and for another address's code, which stays usable.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailVerification' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /deletion-requests:
    post:
      operationId: requestDeletion
      summary: Request the deletion of the caller's account in 14 days
      responses:
        '201':
          description: Filed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        '200':
          description: The request that was already open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawDeletion
      summary: Withdraw the caller's open request, if any
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /accounts/{account_id}/status:
    parameters:
      - { name: account_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    get:
      operationId: getAccountStatus
      summary: Tell a phone whether an account that it stores was deleted
      description: |
        Needs no token, since a deleted account has none. An account that exists and one that the server does not
        know, as after a restore, get the same answer.
      security: []
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountStatus' }
        default: { $ref: '#/components/responses/Error' }
  /sites:
    post:
      operationId: createSite
      summary: Create a site, owned by the caller
      description: |
        422 `site_limit_reached` past 500 sites.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSite' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteReply' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    patch:
      operationId: editSite
      summary: Edit a site or its daily-check template; archive or restore it
      description: |
        `archived` needs the owner; other fields the owner, a site manager or a qualified person.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteEdit' }
      responses:
        '200':
          description: Applied now or before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteReply' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/owner:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    put:
      operationId: transferOwnership
      summary: Make another member the owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OwnershipTransfer' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/members:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    post:
      operationId: inviteMember
      summary: Invite an e-mail address with a role
      description: |
        409 `already_member`. Inviting an address again replaces its pending invitation.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvitation' }
      responses:
        '201':
          description: Joined or invited.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationResult' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/members/{user_id}:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      - { name: user_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    patch:
      operationId: changeMemberRole
      summary: Change a member's role
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleChange' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Remove a member, or leave when user_id is the caller
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/invitations:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    get:
      operationId: listInvitations
      summary: List pending invitations; needs the right to invite
      responses:
        '200':
          description: The pending invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/invitations/{invitation_id}:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      - { name: invitation_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    delete:
      operationId: revokeInvitation
      summary: Revoke a pending invitation
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /sites/{site_id}/invitations/{invitation_id}/resend:
    parameters:
      - { name: site_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      - { name: invitation_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    post:
      operationId: resendInvitation
      summary: Mail a new code, which replaces the previous one
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Join a site by invitation code
      description: |
        422 `invalid_code` for an unknown, used or expired code; 422 `invitation_email_mismatch` for another address's code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationAcceptance' }
      responses:
        '200':
          description: Joined.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AcceptedInvitation' }
        default: { $ref: '#/components/responses/Error' }
  /scaffolds:
    post:
      operationId: createScaffold
      summary: Add a scaffold to a site
      description: |
        422 `scaffold_limit_reached` past 1,000 scaffolds.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewScaffold' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScaffoldReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScaffoldReply' }
        default: { $ref: '#/components/responses/Error' }
  /scaffolds/{scaffold_id}:
    parameters:
      - { name: scaffold_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    patch:
      operationId: editScaffold
      summary: Edit a scaffold
      description: |
        An edit of `scaffold_class` carries `load_kn_m2` too, and the reverse.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScaffoldEdit' }
      responses:
        '200':
          description: Applied now or before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScaffoldReply' }
        default: { $ref: '#/components/responses/Error' }
  /scaffolds/{scaffold_id}/dismantling:
    parameters:
      - { name: scaffold_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    post:
      operationId: dismantleScaffold
      summary: Mark a scaffold as dismantled; the first dismantling wins
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Dismantling' }
      responses:
        '200':
          description: Applied now or before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScaffoldReply' }
        default: { $ref: '#/components/responses/Error' }
  /inspections:
    post:
      operationId: createInspection
      summary: Store a daily check or a qualified inspection
      description: |
        409 `red_defect_open` when `acknowledged_block_ids` names a red defect that is still open. Ids that the server
        does not know are stored as they are.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInspection' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionReply' }
        default: { $ref: '#/components/responses/Error' }
  /defects:
    post:
      operationId: createDefect
      summary: Store a defect and declare its photos
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewDefect' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DefectReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DefectReply' }
        default: { $ref: '#/components/responses/Error' }
  /defects/{defect_id}/closing:
    parameters:
      - { name: defect_id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    post:
      operationId: closeDefect
      summary: Close a defect
      description: |
        The first closing wins. A later one succeeds without changing it; its proof photo is still declared.
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DefectClosing' }
      responses:
        '200':
          description: Applied now or before.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DefectReply' }
        default: { $ref: '#/components/responses/Error' }
  /events:
    post:
      operationId: reportEvent
      summary: Report one event on one or more scaffolds of a site
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventReport' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventReportReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventReportReply' }
        default: { $ref: '#/components/responses/Error' }
  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload the bytes of a photo that the caller declared
      description: |
        JPEG only, checked by content: 413 `payload_too_large`, 422 `invalid_image` or `image_too_large`.
        404 for a photo that was not declared, 403 for one that another member declared.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoReply' }
        '200':
          description: A repeat of a stored push.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoReply' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{object_key}:
    parameters:
      - { name: object_key, in: path, required: true, schema: { type: string, maxLength: 100 } }
    get:
      operationId: getPhoto
      summary: Download a photo or its thumbnail (longest edge at most 320 px)
      parameters:
        - { name: thumbnail, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      summary: Pull one page of changes from the caller's sites
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. A cursor of another epoch counts as absent.
          schema: { type: string, maxLength: 24000 }
      responses:
        '200':
          description: About 1,000 rows at most, ending at a version boundary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Error' }
  /live:
    get:
      operationId: openLiveConnection
      summary: Open the WebSocket that announces changes
      description: |
        The client's first message is `{"token": "<session token>"}`. The server sends `{"type": "pull"}` once it has
        accepted the token, and again whenever one of the caller's sites, memberships or the profile changes. It closes
        with code 4401 when the token is refused or the session ends.
      security: []
      responses:
        '101':
          description: Switched to WebSocket.
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    LinkCode:
      name: code
      in: query
      description: Without a well-formed code, the page says that the link is incomplete.
      allowEmptyValue: true
      x-go-type-skip-optional-pointer: true
      schema: { type: string }
    DeviceTime:
      name: X-Device-Time
      in: header
      schema: { type: string, format: date-time }
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Uuid: { type: string, format: uuid }
    CalendarDate: { type: string, format: date }
    EditDate:
      type: string
      format: date
      description: |
        The device's date when the edit was saved. The default and the upper limit is the date of arrival in Germany,
        and the lower limit is 3 months before it. A date beyond a limit counts as that limit.
    Instant: { type: string, format: date-time }
    Name: { type: string, minLength: 1, maxLength: 200 }
    Text: { type: string, minLength: 1, maxLength: 4000 }
    Email: { type: string, minLength: 3, maxLength: 254, description: Trimmed and compared without case. }
    Password: { type: string, minLength: 10, description: At most 72 bytes of UTF-8. }
    Code: { type: string, maxLength: 64, description: '12 Crockford base32 characters; case, spaces and hyphens are ignored.' }
    Role: { type: string, enum: [foreman, site_manager, qualified_person] }
    Language: { type: string, enum: [de, en] }
    ScaffoldClass: { type: integer, minimum: 1, maximum: 6 }
    ScaffoldState: { type: string, enum: [erected_not_released, released, blocked, dismantled] }
    InspectionKind: { type: string, enum: [daily, qualified] }
    InspectionResult: { type: string, enum: [ok, defects, released, conditional, not_released] }
    AnswerValue: { type: string, enum: ['yes', 'no', na] }
    DefectColor: { type: string, enum: [green, yellow, red] }
    EventKind: { type: string, enum: [storm, accident, modification, extended_idle_period, manual_block, unused_today] }
    PhotoKind:
      type: string
      enum: [evidence, original, proof]
      description: '`original` is the unmarked source of a marked `evidence` photo; `proof` belongs to a closing.'
    WorkingWeekdays:
      type: array
      description: ISO weekdays, 1 (Monday) to 7. A new site defaults to 1 to 5.
      minItems: 1
      uniqueItems: true
      items: { type: integer, minimum: 1, maximum: 7 }
    NullableUuid: { type: string, format: uuid, nullable: true }
    NullableDate: { type: string, format: date, nullable: true }
    NullableInstant: { type: string, format: date-time, nullable: true }
    NullableName: { type: string, maxLength: 200, nullable: true }
    NullableText: { type: string, maxLength: 4000, nullable: true }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
    Load:
      type: number
      format: double
      description: At most 0.75, 1.5, 2, 3, 4.5 and 6 for scaffold classes 1 to 6.
      minimum: 0
      exclusiveMinimum: true
      maximum: 6
      nullable: true
    WidthClass: { type: string, nullable: true, enum: [W06, W09, W12, W15, W18, W21, W24, null] }
    ScaffoldType:
      type: string
      nullable: true
      enum: [facade, birdcage, suspended, mobile, catch, roof_catch, protection_fan, stair_tower, other, null]
    FederalState:
      type: string
      nullable: true
      enum: [BW, BY, BE, BB, HB, HH, HE, MV, NI, NW, RP, SL, SN, ST, SH, TH, null]
    InspectionReason:
      type: string
      nullable: true
      enum: [initial, recurring, after_repair, after_modification, after_event, null]
    DailyTemplate:
      type: array
      description: The site's daily-check questions, with unique keys. `null` selects the default template.
      nullable: true
      minItems: 8
      maxItems: 12
      items: { $ref: '#/components/schemas/TemplateItem' }
    Error:
      type: object
      required: [code, message, field_errors]
      properties:
        code:
          type: string
          description: |
            400 `malformed_request`; 401 `unauthorized`, `invalid_credentials`; 403 `forbidden`; 404 `not_found`;
            409 `client_id_conflict`, `red_defect_open`, `email_taken`, `already_member`; 413 `payload_too_large`;
            422 `validation_failed`, `invalid_code`, `profile_required`, `invitation_email_mismatch`, `invalid_image`,
            `image_too_large`, `site_limit_reached`, `scaffold_limit_reached`; 429 `rate_limited`;
            5xx `internal_error`, `unavailable`.
        message: { type: string, description: For developers. The app translates `code`. }
        field_errors:
          type: object
          description: |
            Maps a field's path, such as `answers.2.value`, to `required`, `invalid`, `too_short`, `too_long`,
            `out_of_range` or `incorrect`.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    PushReceipt:
      type: object
      required: [client_id]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
    NewProfile:
      type: object
      additionalProperties: false
      required: [name, company, role]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        company: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
    RegisterRequest:
      type: object
      additionalProperties: false
      required: [name, company, role, email, password]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        company: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    VerifyRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        profile: { $ref: '#/components/schemas/NewProfile' }
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
        deletion_request_cancelled:
          type: boolean
          description: Present, and true, when this sign-in cancelled the deletion request of an unverified account.
    Profile:
      type: object
      description: |
        `deletion_request` is present while one is open. Block mails and deletion warnings need `email_verified`.
      required:
        [id, email, email_verified, has_password, name, company, role, language, notify_weekly, notify_before_expiry,
         notify_lead_days, notify_due, notify_overdue, notify_block_mail, created_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        email_verified: { type: boolean }
        has_password: { type: boolean }
        name: { $ref: '#/components/schemas/Name' }
        company: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        notify_weekly: { type: boolean }
        notify_before_expiry: { type: boolean }
        notify_lead_days: { type: integer, minimum: 1, maximum: 7 }
        notify_due: { type: boolean }
        notify_overdue: { type: boolean }
        notify_block_mail: { type: boolean }
        deletion_request: { $ref: '#/components/schemas/DeletionRequest' }
        created_at: { $ref: '#/components/schemas/Instant' }
    ProfileEdit:
      type: object
      additionalProperties: false
      required: [client_id]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        company: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        notify_weekly: { type: boolean }
        notify_before_expiry: { type: boolean }
        notify_lead_days: { type: integer, minimum: 1, maximum: 7 }
        notify_due: { type: boolean }
        notify_overdue: { type: boolean }
        notify_block_mail: { type: boolean }
    ProfileReply:
      allOf:
        - { $ref: '#/components/schemas/Profile' }
        - { $ref: '#/components/schemas/PushReceipt' }
    AccountStatus:
      type: object
      required: [deleted]
      properties:
        deleted: { type: boolean, description: True only after a deletion request was carried out. }
    EmailVerification:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [new_password]
      properties:
        current_password: { type: string }
        new_password: { $ref: '#/components/schemas/Password' }
    DeletionRequest:
      type: object
      required: [id, user_id, requested_at, scheduled_for, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        user_id: { $ref: '#/components/schemas/Uuid' }
        requested_at: { $ref: '#/components/schemas/Instant' }
        scheduled_for: { $ref: '#/components/schemas/Instant' }
        status: { type: string, enum: [open, done] }
    TemplateItem:
      type: object
      description: |
        A `null` text keeps the default question with that key, in the reader's language.
      required: [key, text]
      properties:
        key: { type: string, minLength: 1, maxLength: 64 }
        text: { $ref: '#/components/schemas/NullableName' }
    SiteMember:
      type: object
      required: [user_id, name, company, role, joined_at]
      properties:
        user_id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        company: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        joined_at: { $ref: '#/components/schemas/Instant' }
    Site:
      type: object
      required:
        [id, name, address, lat, lng, working_weekdays, federal_state, daily_template, owner_id, archived,
         archived_at, members, created_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/NullableName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        working_weekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        federal_state: { $ref: '#/components/schemas/FederalState' }
        daily_template: { $ref: '#/components/schemas/DailyTemplate' }
        owner_id: { $ref: '#/components/schemas/Uuid' }
        archived: { type: boolean }
        archived_at: { $ref: '#/components/schemas/NullableInstant' }
        rule_changes:
          type: array
          description: Oldest first. Always sent, but missing from a copy that a phone stored from an older server.
          items: { $ref: '#/components/schemas/RuleChange' }
        members: { type: array, items: { $ref: '#/components/schemas/SiteMember' } }
        created_at: { $ref: '#/components/schemas/Instant' }
    SiteRules:
      type: object
      description: The fields of a site that decide whether a day needs a daily check.
      required: [working_weekdays, federal_state, archived]
      properties:
        working_weekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        federal_state: { $ref: '#/components/schemas/FederalState' }
        archived: { type: boolean }
    RuleChange:
      type: object
      description: '`previous` applied until the day before `changed_on`.'
      required: [changed_on, previous]
      properties:
        changed_on: { $ref: '#/components/schemas/CalendarDate' }
        previous: { $ref: '#/components/schemas/SiteRules' }
    NewSite:
      type: object
      additionalProperties: false
      required: [client_id, name]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/NullableName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        working_weekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        federal_state: { $ref: '#/components/schemas/FederalState' }
    SiteEdit:
      type: object
      additionalProperties: false
      required: [client_id]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        address: { $ref: '#/components/schemas/NullableName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        working_weekdays: { $ref: '#/components/schemas/WorkingWeekdays' }
        federal_state: { $ref: '#/components/schemas/FederalState' }
        daily_template: { $ref: '#/components/schemas/DailyTemplate' }
        archived: { type: boolean }
        edited_on: { $ref: '#/components/schemas/EditDate' }
    SiteReply:
      allOf:
        - { $ref: '#/components/schemas/Site' }
        - { $ref: '#/components/schemas/PushReceipt' }
    OwnershipTransfer:
      type: object
      additionalProperties: false
      required: [user_id]
      properties:
        user_id: { $ref: '#/components/schemas/Uuid' }
    RoleChange:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    NewInvitation:
      type: object
      additionalProperties: false
      required: [email, role]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
    InvitationResult:
      type: object
      description: |
        `joined` is true when a verified account became a member at once, false when a code was mailed.
      required: [joined]
      properties:
        joined: { type: boolean }
    Invitation:
      type: object
      required: [id, email, role, created_at, expires_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        created_at: { $ref: '#/components/schemas/Instant' }
        expires_at: { $ref: '#/components/schemas/Instant' }
    InvitationList:
      type: object
      required: [invitations]
      properties:
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
    InvitationAcceptance:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
    AcceptedInvitation:
      type: object
      required: [site_id]
      properties:
        site_id: { $ref: '#/components/schemas/Uuid' }
    Scaffold:
      type: object
      description: |
        The server derives `state` and `valid_until`; a client never sends them.
      required:
        [id, site_id, label, scaffold_class, load_kn_m2, width_class, scaffold_type, location_text, erector,
         erector_address, erector_phone, usage_restrictions, erected_on, dismantled_on, state, valid_until,
         updated_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        label: { $ref: '#/components/schemas/Name' }
        scaffold_class: { $ref: '#/components/schemas/ScaffoldClass' }
        load_kn_m2: { $ref: '#/components/schemas/Load' }
        width_class: { $ref: '#/components/schemas/WidthClass' }
        scaffold_type: { $ref: '#/components/schemas/ScaffoldType' }
        location_text: { type: string, maxLength: 200 }
        erector: { $ref: '#/components/schemas/NullableName' }
        erector_address: { $ref: '#/components/schemas/NullableName' }
        erector_phone: { $ref: '#/components/schemas/NullableName' }
        usage_restrictions: { $ref: '#/components/schemas/NullableText' }
        erected_on: { $ref: '#/components/schemas/CalendarDate' }
        dismantled_on: { $ref: '#/components/schemas/NullableDate' }
        state: { $ref: '#/components/schemas/ScaffoldState' }
        valid_until: { $ref: '#/components/schemas/NullableDate' }
        configuration_changes:
          type: array
          description: Oldest first. Always sent, but missing from a copy that a phone stored from an older server.
          items: { $ref: '#/components/schemas/ConfigurationChange' }
        updated_at: { $ref: '#/components/schemas/Instant' }
    NewScaffold:
      type: object
      additionalProperties: false
      required: [client_id, site_id, label, scaffold_class, erected_on]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        label: { $ref: '#/components/schemas/Name' }
        scaffold_class: { $ref: '#/components/schemas/ScaffoldClass' }
        load_kn_m2: { $ref: '#/components/schemas/Load' }
        width_class: { $ref: '#/components/schemas/WidthClass' }
        scaffold_type: { $ref: '#/components/schemas/ScaffoldType' }
        location_text: { type: string, maxLength: 200 }
        erector: { $ref: '#/components/schemas/NullableName' }
        erector_address: { $ref: '#/components/schemas/NullableName' }
        erector_phone: { $ref: '#/components/schemas/NullableName' }
        usage_restrictions: { $ref: '#/components/schemas/NullableText' }
        erected_on: { $ref: '#/components/schemas/CalendarDate' }
    ScaffoldEdit:
      type: object
      additionalProperties: false
      required: [client_id]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        label: { $ref: '#/components/schemas/Name' }
        scaffold_class: { $ref: '#/components/schemas/ScaffoldClass' }
        load_kn_m2: { $ref: '#/components/schemas/Load' }
        width_class: { $ref: '#/components/schemas/WidthClass' }
        scaffold_type: { $ref: '#/components/schemas/ScaffoldType' }
        location_text: { type: string, maxLength: 200 }
        erector: { $ref: '#/components/schemas/NullableName' }
        erector_address: { $ref: '#/components/schemas/NullableName' }
        erector_phone: { $ref: '#/components/schemas/NullableName' }
        usage_restrictions: { $ref: '#/components/schemas/NullableText' }
        erected_on: { $ref: '#/components/schemas/CalendarDate' }
        edited_on: { $ref: '#/components/schemas/EditDate' }
    Dismantling:
      type: object
      additionalProperties: false
      required: [client_id, dismantled_on]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        dismantled_on: { $ref: '#/components/schemas/CalendarDate' }
    ScaffoldReply:
      allOf:
        - { $ref: '#/components/schemas/Scaffold' }
        - { $ref: '#/components/schemas/PushReceipt' }
    Configuration:
      type: object
      required: [scaffold_class, load_kn_m2, width_class]
      properties:
        scaffold_class: { $ref: '#/components/schemas/ScaffoldClass' }
        load_kn_m2: { $ref: '#/components/schemas/Load' }
        width_class: { $ref: '#/components/schemas/WidthClass' }
    ConfigurationChange:
      type: object
      description: '`previous` applied until the day before `changed_on`.'
      required: [changed_on, previous]
      properties:
        changed_on: { $ref: '#/components/schemas/CalendarDate' }
        previous: { $ref: '#/components/schemas/Configuration' }
    Answer:
      type: object
      description: |
        `defect_id` or `event_id` names the finding behind a "no". Neither is a foreign key.
      required: [key, text, value]
      properties:
        key: { type: string, minLength: 1, maxLength: 64 }
        text: { $ref: '#/components/schemas/Name' }
        value: { $ref: '#/components/schemas/AnswerValue' }
        defect_id: { $ref: '#/components/schemas/Uuid' }
        event_id: { $ref: '#/components/schemas/Uuid' }
    Inspection:
      type: object
      required:
        [id, site_id, scaffold_id, kind, performed_at, performed_on, scaffold_label, configuration, answers, result,
         reason, next_deadline, remarks, signature_name, lat, lng, acknowledged_block_ids, inspector_id,
         inspector_name, inspector_company, received_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/InspectionKind' }
        performed_at: { $ref: '#/components/schemas/Instant' }
        performed_on: { $ref: '#/components/schemas/CalendarDate' }
        scaffold_label: { $ref: '#/components/schemas/Name' }
        configuration: { $ref: '#/components/schemas/Configuration' }
        answers: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/Answer' } }
        result: { $ref: '#/components/schemas/InspectionResult' }
        reason: { $ref: '#/components/schemas/InspectionReason' }
        next_deadline: { $ref: '#/components/schemas/NullableDate' }
        remarks: { $ref: '#/components/schemas/NullableText' }
        signature_name: { $ref: '#/components/schemas/NullableName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        acknowledged_block_ids: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        inspector_id: { $ref: '#/components/schemas/NullableUuid' }
        inspector_name: { type: string }
        inspector_company: { type: string }
        received_at: { $ref: '#/components/schemas/Instant' }
    NewInspection:
      type: object
      description: |
        Answer keys are unique and not all values are `na`. A daily check has 8 to 12 answers, the result `defects`
        exactly when one is `no`, else `ok`, and no reason, deadline or acknowledgements. A qualified inspection needs
        `reason` and `signature_name`; `released` allows no `no`; `conditional` and `not_released` need `remarks`;
        `not_released` has no `next_deadline`, and the others one from `performed_on` to 6 months after it. A release's
        `performed_on` is at most one day ahead of the server's date. `previous_inspection_id` is the latest qualified
        inspection that the author knew: the server stores `performed_at` later than that one's, whatever the clocks say.
      additionalProperties: false
      required:
        [client_id, scaffold_id, kind, performed_at, performed_on, scaffold_label, configuration, answers, result]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/InspectionKind' }
        performed_at: { $ref: '#/components/schemas/Instant' }
        performed_on: { $ref: '#/components/schemas/CalendarDate' }
        scaffold_label: { $ref: '#/components/schemas/Name' }
        configuration: { $ref: '#/components/schemas/Configuration' }
        answers: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/Answer' } }
        result: { $ref: '#/components/schemas/InspectionResult' }
        reason: { $ref: '#/components/schemas/InspectionReason' }
        next_deadline: { $ref: '#/components/schemas/NullableDate' }
        remarks: { $ref: '#/components/schemas/NullableText' }
        signature_name: { $ref: '#/components/schemas/NullableName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        acknowledged_block_ids: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        previous_inspection_id: { $ref: '#/components/schemas/Uuid' }
    InspectionReply:
      allOf:
        - { $ref: '#/components/schemas/Inspection' }
        - { $ref: '#/components/schemas/PushReceipt' }
    PhotoDeclaration:
      type: object
      additionalProperties: false
      required: [client_id, kind, taken_at]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/PhotoKind' }
        taken_at: { $ref: '#/components/schemas/Instant' }
        original_photo_id: { $ref: '#/components/schemas/Uuid' }
    Photo:
      type: object
      description: |
        `deleted` is the tombstone of a photo whose author's account was deleted.
      required: [id, defect_id, kind, taken_at, original_photo_id, upload_state, object_key, sha256]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        defect_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/PhotoKind' }
        taken_at: { $ref: '#/components/schemas/Instant' }
        original_photo_id: { $ref: '#/components/schemas/NullableUuid' }
        upload_state: { type: string, enum: [pending, uploaded, deleted] }
        object_key: { type: string, nullable: true }
        sha256: { type: string, nullable: true, description: Lower-case hexadecimal. }
    PhotoUpload:
      type: object
      additionalProperties: false
      required: [client_id, defect_id, file]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        defect_id: { $ref: '#/components/schemas/Uuid' }
        file: { type: string, format: binary }
    PhotoReply:
      allOf:
        - { $ref: '#/components/schemas/Photo' }
        - { $ref: '#/components/schemas/PushReceipt' }
    Defect:
      type: object
      required:
        [id, site_id, scaffold_id, inspection_id, description, color, due_on, status, reporter_name, created_at,
         received_at, closed_remark, closer_name, closed_at, photos]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
        inspection_id: { $ref: '#/components/schemas/NullableUuid' }
        description: { $ref: '#/components/schemas/Text' }
        color: { $ref: '#/components/schemas/DefectColor' }
        due_on: { $ref: '#/components/schemas/NullableDate' }
        status: { type: string, enum: [open, closed] }
        reporter_name: { type: string }
        created_at: { $ref: '#/components/schemas/Instant' }
        received_at: { $ref: '#/components/schemas/Instant' }
        closed_remark: { $ref: '#/components/schemas/NullableText' }
        closer_name: { $ref: '#/components/schemas/NullableName' }
        closed_at: { $ref: '#/components/schemas/NullableInstant' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    NewDefect:
      type: object
      description: |
        A yellow defect needs `due_on`, and no other has one. A red defect needs an `evidence` photo. There are at most
        6 `evidence` photos and no `proof`; each `original` is named by one `evidence` photo of the same request.
      additionalProperties: false
      required: [client_id, scaffold_id, description, color, created_at, photos]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
        inspection_id: { $ref: '#/components/schemas/NullableUuid' }
        description: { $ref: '#/components/schemas/Text' }
        color: { $ref: '#/components/schemas/DefectColor' }
        due_on: { $ref: '#/components/schemas/NullableDate' }
        created_at: { $ref: '#/components/schemas/Instant' }
        photos: { type: array, maxItems: 12, items: { $ref: '#/components/schemas/PhotoDeclaration' } }
    DefectClosing:
      type: object
      additionalProperties: false
      required: [client_id, closed_remark, closed_at]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        closed_remark: { $ref: '#/components/schemas/Text' }
        closed_at: { $ref: '#/components/schemas/Instant' }
        proof_photo: { $ref: '#/components/schemas/PhotoDeclaration' }
    DefectReply:
      allOf:
        - { $ref: '#/components/schemas/Defect' }
        - { $ref: '#/components/schemas/PushReceipt' }
    ScaffoldEvent:
      type: object
      required: [id, site_id, scaffold_id, kind, note, occurred_on, reporter_name, reported_at, received_at]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/EventKind' }
        note: { $ref: '#/components/schemas/NullableText' }
        occurred_on: { $ref: '#/components/schemas/CalendarDate' }
        reporter_name: { type: string }
        reported_at: { $ref: '#/components/schemas/Instant' }
        received_at: { $ref: '#/components/schemas/Instant' }
    EventTarget:
      type: object
      description: |
        `client_id` becomes the id of this scaffold's event.
      additionalProperties: false
      required: [client_id, scaffold_id]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        scaffold_id: { $ref: '#/components/schemas/Uuid' }
    EventReport:
      type: object
      description: |
        `manual_block` needs a `note`. All targets are stored, or none.
      additionalProperties: false
      required: [client_id, site_id, kind, occurred_on, reported_at, targets]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        site_id: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/EventKind' }
        note: { $ref: '#/components/schemas/NullableText' }
        occurred_on: { $ref: '#/components/schemas/CalendarDate' }
        reported_at: { $ref: '#/components/schemas/Instant' }
        targets: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/EventTarget' } }
    EventReportReply:
      type: object
      required: [client_id, events]
      properties:
        client_id: { $ref: '#/components/schemas/Uuid' }
        events: { type: array, items: { $ref: '#/components/schemas/ScaffoldEvent' } }
    SiteProgress:
      type: object
      description: |
        The phone has the whole site when both versions are equal.
      required: [site_id, pulled_version, current_version]
      properties:
        site_id: { $ref: '#/components/schemas/Uuid' }
        pulled_version: { type: integer, format: int64 }
        current_version: { type: integer, format: int64 }
    SyncPage:
      type: object
      description: |
        `site_progress` lists every site of the caller that is newer than `since`, also when this page has none of its
        rows. `sites` holds such a site, outside version order, when `since` lacks it or its own fields, template or members
        are newer. Other rows come in version order, so a child may arrive before its parent. `removed_site_ids` are the
        sites in `since` that the caller no longer belongs to.
      required:
        [epoch, cursor, has_more, server_time, profile, removed_site_ids, site_progress, sites, scaffolds,
         inspections, defects, events]
      properties:
        epoch: { type: string }
        cursor: { type: string }
        has_more: { type: boolean }
        server_time: { $ref: '#/components/schemas/Instant' }
        profile: { $ref: '#/components/schemas/Profile' }
        removed_site_ids: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        site_progress: { type: array, items: { $ref: '#/components/schemas/SiteProgress' } }
        sites: { type: array, items: { $ref: '#/components/schemas/Site' } }
        scaffolds: { type: array, items: { $ref: '#/components/schemas/Scaffold' } }
        inspections: { type: array, items: { $ref: '#/components/schemas/Inspection' } }
        defects: { type: array, items: { $ref: '#/components/schemas/Defect' } }
        events: { type: array, items: { $ref: '#/components/schemas/ScaffoldEvent' } }
