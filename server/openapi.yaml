openapi: 3.0.3
info:
  title: Hemlist API
  version: '1'
paths:
  /account:
    get:
      operationId: account_retrieve
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: account_partial_update
      description: Change settings. A new currency reprices the unpushed items that
        have no custom price.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: account_destroy
      description: Delete the account with all its rows and files.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/apple:
    post:
      operationId: auth_apple_create
      description: Verify Apple's identity token and start a session, creating the
        account if needed.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/magic:
    post:
      operationId: auth_magic_create
      description: E-mail a sign-in link. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/magic/verify:
    post:
      operationId: auth_magic_verify_create
      description: Consume a link's token and start a session, creating the account
        if needed.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MagicLinkSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/session:
    delete:
      operationId: auth_session_destroy
      description: Sign this device out.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /batches:
    get:
      operationId: batches_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBatchSummaryList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: batches_create
      description: Create the batch, or return it if it exists.
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchCreationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /batches/{id}:
    get:
      operationId: batches_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: batches_destroy
      description: Delete the batch with its photos and items, pushed ones included.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /batches/{id}/generate:
    post:
      operationId: batches_generate_create
      description: Generate the draftLocal and failed items among itemIds. The quota
        must cover all of them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchGenerationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /batches/{id}/group:
    post:
      operationId: batches_group_create
      description: Group the photos that have arrived and are in no group. A batchChanged
        event announces the result.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /batches/{id}/groups:
    put:
      operationId: batches_groups_update
      description: Replace the batch's draftLocal items. An omitted photo can be listed
        again until generation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupLayoutRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /entitlement:
    get:
      operationId: entitlement_retrieve
      tags:
      - entitlement
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/items:
    get:
      operationId: extension_items_list
      description: List the items that can be pushed, and the extension's unreported
        pushes.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - extension
      security:
      - extensionTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedItemList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/items/{id}/push:
    post:
      operationId: extension_items_push_create
      description: Reserve the item and its quota for a push, or renew the lease.
        Push the item that this returns.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extension
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushReservationRequest'
        required: true
      security:
      - extensionTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/items/{id}/push/result:
    post:
      operationId: extension_items_push_result_create
      description: Report how a push ended. Report `failed` or `cancelled` only when
        no draft was saved.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - extension
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushReportRequest'
        required: true
      security:
      - extensionTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/pair:
    post:
      operationId: extension_pair_create
      description: Exchange a pairing code for an extension token.
      tags:
      - extension
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtensionSession'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/photos/{id}:
    get:
      operationId: extension_photos_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - thumbnail
          - studio
          - studioThumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - extension
      security:
      - extensionTokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /extension/session:
    get:
      operationId: extension_session_retrieve
      description: Return the account's current settings for the extension.
      tags:
      - extension
      security:
      - extensionTokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtensionSettings'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: extension_session_destroy
      description: Revoke the token of this request.
      tags:
      - extension
      security:
      - extensionTokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: health_retrieve
      description: Answer 204 when PostgreSQL and Redis respond, and 503 otherwise.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items:
    get:
      operationId: items_list
      parameters:
      - in: query
        name: batchId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - draftLocal
            - generating
            - ready
            - failed
            - pushing
            - pushed
            - pushFailed
            type: string
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedItemList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}:
    get:
      operationId: items_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: items_partial_update
      description: Save edits. A changed attribute refreshes the prices, and the text
        that the seller has not edited.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedItemEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: items_destroy
      description: Delete an unpushed item, and its batch if that leaves it empty.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/generate:
    post:
      operationId: items_generate_create
      description: Generate a draftLocal item or retry a failed one. Any other item
        is returned unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GenerationRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/push:
    post:
      operationId: items_push_create
      description: Reserve the item and its quota for a push, or renew the lease.
        Push the item that this returns.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushReservationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/push/result:
    post:
      operationId: items_push_result_create
      description: Report how a push ended. Report `failed` or `cancelled` only when
        no draft was saved.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/regenerate:
    post:
      operationId: items_regenerate_create
      description: Rewrite the text in another wording from the current attributes.
        It uses no quota.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/regenerate/undo:
    post:
      operationId: items_regenerate_undo_create
      description: Restore the text from before the last regeneration.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /items/{id}/reopen:
    post:
      operationId: items_reopen_create
      description: Make a pushed item ready again because its draft is gone. Pushing
        it again uses no quota.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Item'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pairing/code:
    post:
      operationId: pairing_code_create
      description: Create a code that is valid for 10 minutes. It replaces the previous
        one.
      tags:
      - pairing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pairing/extensions:
    get:
      operationId: pairing_extensions_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - pairing
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPairedExtensionList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /pairing/extensions/{id}:
    delete:
      operationId: pairing_extensions_destroy
      description: Revoke an extension's token.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pairing
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /photos/{id}:
    get:
      operationId: photos_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - original
          - thumbnail
          - studio
          - studioThumbnail
          type: string
          default: original
          minLength: 1
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: photos_update
      description: Upload a JPEG, PNG, WebP or HEIC file, or return the photo if it
        exists.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: photos_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /plans:
    get:
      operationId: plans_retrieve
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanCatalogue'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /price-changes/{id}/result:
    post:
      operationId: price_changes_result_create
      description: Report whether the marketplace stored the price of a bulk change
        or a like drop.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-changes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceChangeReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceChange'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /purchases:
    post:
      operationId: purchases_create
      description: Redeem a store receipt. Sending it again renews or restores the
        subscription.
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /quota:
    get:
      operationId: quota_retrieve
      tags:
      - quota
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quota'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /reply-permits/{id}:
    put:
      operationId: reply_permits_update
      description: Count a reply before the device sends it. A retry repeats the id,
        and is not counted again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reply-permits
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: reply_permits_destroy
      description: Stop counting a reply that the marketplace did not store.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reply-permits
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-searches:
    get:
      operationId: saved_searches_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - saved-searches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedSearchList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-searches/{id}:
    put:
      operationId: saved_searches_update
      description: Create or replace a search under an id that the client made. New
        criteria clear its matches.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedSearchEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: saved_searches_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-searches
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-searches/{id}/results:
    post:
      operationId: saved_searches_results_create
      description: Report a claimed search's results. Each new match is returned once,
        for the device to notify.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-searches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SearchResultsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewMatches'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /saved-searches/claim:
    post:
      operationId: saved_searches_claim_create
      description: Claim the searches that are due. Each is given out once in 30 minutes,
        to one device.
      tags:
      - saved-searches
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchClaim'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shops/{shop_id}/like-checks:
    post:
      operationId: shops_like_checks_create
      description: Compare the shop's live listings with their rules, and return the
        drops to write and report.
      parameters:
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      tags:
      - shops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LikeCheckRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeCheckResult'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shops/{shop_id}/price-changes:
    get:
      operationId: shops_price_changes_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: listingId
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      - in: query
        name: source
        schema:
          enum:
          - bulk
          - like
          type: string
          minLength: 1
      tags:
      - shops
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceChangeList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: shops_price_changes_create
      description: Ask to write one price of a bulk run. The device writes it only
        if the returned `result` is `pending`.
      parameters:
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      tags:
      - shops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceChange'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shops/{shop_id}/price-rules:
    get:
      operationId: shops_price_rules_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      tags:
      - shops
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceRuleList'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shops/{shop_id}/price-rules/{listing_id}:
    put:
      operationId: shops_price_rules_update
      description: Create or change a listing's like drop.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      tags:
      - shops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceRuleEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceRule'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /shops/{shop_id}/recent-reductions:
    get:
      operationId: shops_recent_reductions_retrieve
      description: Return the listings that a shop tool has reduced in the last 7
        days.
      parameters:
      - in: path
        name: shop_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        required: true
      tags:
      - shops
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentReductions'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /threads/suggest:
    post:
      operationId: threads_suggest_create
      description: Suggest up to three replies in the buyer's language. The messages
        are neither stored nor logged.
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplySuggestions'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /trial:
    post:
      operationId: trial_create
      description: Start the account's one free trial.
      tags:
      - trial
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrialRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /usage:
    get:
      operationId: usage_retrieve
      description: Return today's use of each shop tool.
      tags:
      - usage
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /events:
    get:
      operationId: events_stream
      description: Server-sent `message` events, each with one ServerEvent as its
        JSON data.
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          description: ''
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/ServerEvent'
        default:
          description: ''
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
          description: Null when Apple shared no verified address.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        listingLanguage:
          type: string
        availableListingLanguages:
          type: array
          items:
            type: string
          readOnly: true
        interfaceLanguage:
          $ref: '#/components/schemas/InterfaceLanguage'
        currency:
          type: string
        timeZone:
          type: string
        defaultPriceChoice:
          $ref: '#/components/schemas/PriceChoice'
        isStudioDefault:
          type: boolean
      required:
      - availableListingLanguages
      - createdAt
      - currency
      - defaultPriceChoice
      - email
      - id
      - interfaceLanguage
      - isStudioDefault
      - listingLanguage
      - timeZone
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. Clients show a translation of `code`.
        fieldErrors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fieldErrors
      - message
    AppleSignInRequest:
      type: object
      properties:
        deviceLocale:
          $ref: '#/components/schemas/DeviceLocaleRequest'
        identityToken:
          type: string
          minLength: 1
          maxLength: 8000
        nonce:
          type: string
          minLength: 1
          description: The random value whose hex SHA-256 hash went to Apple.
          maxLength: 200
      required:
      - identityToken
      - nonce
    Availability:
      enum:
      - available
      - reserved
      - unavailable
      type: string
    Batch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/BatchStatus'
        photoCount:
          type: integer
        analysedPhotoCount:
          type: integer
        itemCount:
          type: integer
        itemCounts:
          $ref: '#/components/schemas/ItemCounts'
        thumbnailPhotoIds:
          type: array
          items:
            type: string
            format: uuid
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
          readOnly: true
        ungroupedPhotos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          readOnly: true
          description: Not grouped yet, or left out by the seller.
        overflowBatchIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: The batches that took the groups beyond 20.
      required:
      - analysedPhotoCount
      - createdAt
      - id
      - itemCount
      - itemCounts
      - items
      - overflowBatchIds
      - photoCount
      - status
      - thumbnailPhotoIds
      - ungroupedPhotos
    BatchCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    BatchGenerationRequest:
      type: object
      description: What photos cannot show. A value that the seller has set on an
        item takes precedence.
      properties:
        condition:
          $ref: '#/components/schemas/Condition'
        department:
          allOf:
          - $ref: '#/components/schemas/Department'
          nullable: true
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
          minItems: 1
      required:
      - itemIds
    BatchStatus:
      enum:
      - uploading
      - grouping
      - grouped
      - generating
      - done
      - failed
      type: string
    BatchSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/BatchStatus'
        photoCount:
          type: integer
        analysedPhotoCount:
          type: integer
        itemCount:
          type: integer
        itemCounts:
          $ref: '#/components/schemas/ItemCounts'
        thumbnailPhotoIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - analysedPhotoCount
      - createdAt
      - id
      - itemCount
      - itemCounts
      - photoCount
      - status
      - thumbnailPhotoIds
    BillingPeriod:
      enum:
      - month
      - year
      type: string
    BulkChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Made by the client, and repeated in every retry of the change.
        listingId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        oldPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        newPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
      required:
      - id
      - listingId
      - newPrice
      - oldPrice
    Category:
      enum:
      - t_shirt
      - long_sleeve_top
      - top
      - blouse
      - shirt
      - polo
      - sweater
      - hoodie
      - blazer
      - jacket
      - coat
      - dress
      - skirt
      - trousers
      - jeans
      - shorts
      - bodysuit
      - jumpsuit
      - shoes
      - hat
      - bag
      - other
      type: string
    ClaimedSearch:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        keywords:
          type: string
          maxLength: 100
        brand:
          type: string
          nullable: true
          maxLength: 100
        size:
          type: string
          nullable: true
          maxLength: 50
        maxPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        checkId:
          type: string
          format: uuid
      required:
      - brand
      - checkId
      - id
      - keywords
      - maxPrice
      - size
    Colour:
      enum:
      - black
      - grey
      - white
      - cream
      - beige
      - brown
      - khaki
      - green
      - dark_green
      - mint
      - turquoise
      - light_blue
      - blue
      - navy
      - purple
      - lilac
      - pink
      - red
      - burgundy
      - orange
      - yellow
      - mustard
      - silver
      - gold
      - multi
      type: string
    Condition:
      enum:
      - newTags
      - newNoTags
      - veryGood
      - good
      - satisfactory
      type: string
    Department:
      enum:
      - women
      - men
      - children
      type: string
    DeviceLocaleRequest:
      type: object
      description: The source of a new account's settings. A value that is not supported
        leaves its setting at the default.
      properties:
        language:
          type: string
          nullable: true
        currency:
          type: string
          nullable: true
        timeZone:
          type: string
          nullable: true
    Entitlement:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        planPeriod:
          allOf:
          - $ref: '#/components/schemas/BillingPeriod'
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
          description: Set only during a trial.
        isTrialAvailable:
          type: boolean
      required:
      - expiresAt
      - isTrialAvailable
      - plan
      - planPeriod
      - trialEndsAt
    ErrorCode:
      enum:
      - invalidRequest
      - unauthenticated
      - notFound
      - requestTooLarge
      - throttled
      - serverError
      - serviceUnavailable
      - emailNotSent
      - linkInvalid
      - linkExpired
      - linkUsed
      - appleTokenInvalid
      - appleUnavailable
      - unsupportedLanguage
      - quotaExceeded
      - freeGenerationLimitReached
      - trialUnavailable
      - purchasesUnavailable
      - purchaseInvalid
      - purchaseAlreadyUsed
      - photoEmpty
      - photoTooLarge
      - photoTooManyPixels
      - photoUnreadable
      - storageFull
      - batchFull
      - batchEmpty
      - batchNotGrouped
      - itemFull
      - itemNeedsPhoto
      - itemAlreadyGenerated
      - itemNotGenerated
      - itemReadOnly
      - itemIncomplete
      - itemBusy
      - currencyMismatch
      - pushInProgress
      - pushNotReserved
      - pairingCodeInvalid
      - dailyLimitReached
      - priceRuleLimitReached
      - savedSearchLimitReached
      type: string
    ExtensionSession:
      type: object
      properties:
        token:
          type: string
        interfaceLanguage:
          $ref: '#/components/schemas/InterfaceLanguage'
      required:
      - interfaceLanguage
      - token
    ExtensionSettings:
      type: object
      properties:
        interfaceLanguage:
          $ref: '#/components/schemas/InterfaceLanguage'
      required:
      - interfaceLanguage
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    GenerationError:
      enum:
      - timeout
      - failure
      type: string
    GenerationRequest:
      type: object
      description: What photos cannot show. A value that the seller has set on an
        item takes precedence.
      properties:
        condition:
          $ref: '#/components/schemas/Condition'
        department:
          allOf:
          - $ref: '#/components/schemas/Department'
          nullable: true
    GroupLayoutRequest:
      type: object
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/GroupRequest'
          maxItems: 60
      required:
      - groups
    GroupRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The item's id. The client makes one for a new group.
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: The cover comes first.
          maxItems: 20
      required:
      - id
      - photoIds
    InterfaceLanguage:
      enum:
      - en
      - fr
      - de
      type: string
    Item:
      type: object
      properties:
        id:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        status:
          $ref: '#/components/schemas/ItemStatus'
        generationError:
          allOf:
          - $ref: '#/components/schemas/GenerationError'
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
          description: In listing order, with the cover first.
        isGroupUncertain:
          type: boolean
        isStudioEnabled:
          type: boolean
        brand:
          type: string
          nullable: true
        size:
          type: string
          nullable: true
        material:
          type: string
          nullable: true
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        pattern:
          allOf:
          - $ref: '#/components/schemas/Pattern'
          nullable: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          nullable: true
        condition:
          $ref: '#/components/schemas/Condition'
        department:
          allOf:
          - $ref: '#/components/schemas/Department'
          nullable: true
        sellerNote:
          type: string
          nullable: true
        labelReadings:
          type: array
          items:
            $ref: '#/components/schemas/LabelReading'
        isReadingLabels:
          type: boolean
          readOnly: true
          description: True until an added photo has been read.
        hasHangTag:
          type: boolean
        language:
          type: string
        title:
          type: string
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        hashtags:
          type: array
          items:
            type: string
        isTextEdited:
          type: boolean
          readOnly: true
          description: Edited text does not follow attribute changes.
        canUndoRegeneration:
          type: boolean
          readOnly: true
        currency:
          type: string
          maxLength: 3
        priceQuick:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        priceFair:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        priceMax:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        priceChosen:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        priceChoice:
          allOf:
          - $ref: '#/components/schemas/PriceChoice'
          nullable: true
          description: Null when the price is custom.
        priceBasis:
          allOf:
          - $ref: '#/components/schemas/PriceBasis'
          nullable: true
        push:
          allOf:
          - $ref: '#/components/schemas/Push'
          nullable: true
          readOnly: true
        isPushPrepaid:
          type: boolean
          description: Whether a push uses no free listing even on the Free plan.
        marketplaceDraftId:
          type: string
          nullable: true
        errorMessage:
          type: string
          nullable: true
          description: The marketplace's reason for refusing the push.
      required:
      - batchId
      - brand
      - canUndoRegeneration
      - category
      - colour
      - condition
      - createdAt
      - currency
      - department
      - description
      - errorMessage
      - generationError
      - hasHangTag
      - hashtags
      - id
      - isGroupUncertain
      - isPushPrepaid
      - isReadingLabels
      - isStudioEnabled
      - isTextEdited
      - labelReadings
      - language
      - marketplaceDraftId
      - material
      - pattern
      - photos
      - priceBasis
      - priceChoice
      - priceChosen
      - priceFair
      - priceMax
      - priceQuick
      - push
      - sellerNote
      - size
      - status
      - title
      - updatedAt
    ItemCounts:
      type: object
      description: The number of items in each status.
      properties:
        draftLocal:
          type: integer
        generating:
          type: integer
        ready:
          type: integer
        failed:
          type: integer
        pushing:
          type: integer
        pushed:
          type: integer
        pushFailed:
          type: integer
      required:
      - draftLocal
      - failed
      - generating
      - pushFailed
      - pushed
      - pushing
      - ready
    ItemStatus:
      enum:
      - draftLocal
      - generating
      - ready
      - failed
      - pushing
      - pushed
      - pushFailed
      type: string
    LabelField:
      enum:
      - brand
      - size
      - material
      type: string
    LabelReading:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/LabelField'
        value:
          type: string
        isCertain:
          type: boolean
          description: An uncertain reading is a suggestion, and is never filled in.
        photoId:
          type: string
          format: uuid
        region:
          $ref: '#/components/schemas/Region'
      required:
      - field
      - isCertain
      - photoId
      - region
      - value
    LikeCheckRequest:
      type: object
      properties:
        listings:
          type: array
          items:
            $ref: '#/components/schemas/ListingSnapshotRequest'
          maxItems: 2500
        endedListingIds:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[A-Za-z0-9_-]{1,64}$
          description: Sold or deleted listings.
          maxItems: 2500
      required:
      - endedListingIds
      - listings
    LikeCheckResult:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/PriceChange'
      required:
      - changes
    ListingSnapshotRequest:
      type: object
      properties:
        listingId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        likeCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        isActive:
          type: boolean
          description: False while the listing is reserved or hidden.
      required:
      - isActive
      - likeCount
      - listingId
      - price
    MagicLinkRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/InterfaceLanguage'
          default: en
      required:
      - email
    MagicLinkSignInRequest:
      type: object
      properties:
        deviceLocale:
          $ref: '#/components/schemas/DeviceLocaleRequest'
        token:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - token
    NewMatches:
      type: object
      properties:
        newMatches:
          type: array
          items:
            $ref: '#/components/schemas/SearchMatch'
      required:
      - newMatches
    PaginatedBatchSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BatchSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Item'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedPairedExtensionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PairedExtension'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedPriceChangeList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceChange'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedPriceRuleList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceRule'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedSavedSearchList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedSearch'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaidPlan:
      enum:
      - starter
      - pro
      - business
      type: string
    PairedExtension:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PairingCode:
      type: object
      properties:
        code:
          type: string
          maxLength: 6
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    PairingRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 50
        name:
          type: string
          minLength: 1
          description: Shown in Settings, such as "Chrome on Windows".
          maxLength: 100
      required:
      - code
      - name
    PatchedAccountRequest:
      type: object
      properties:
        listingLanguage:
          type: string
          minLength: 1
        interfaceLanguage:
          $ref: '#/components/schemas/InterfaceLanguage'
        currency:
          type: string
          minLength: 1
        timeZone:
          type: string
          minLength: 1
        defaultPriceChoice:
          $ref: '#/components/schemas/PriceChoice'
        isStudioDefault:
          type: boolean
    PatchedItemEditRequest:
      type: object
      description: The fields that the seller changed. Sending the same edit again
        changes nothing.
      properties:
        condition:
          $ref: '#/components/schemas/Condition'
        department:
          allOf:
          - $ref: '#/components/schemas/Department'
          nullable: true
        title:
          type: string
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        hashtags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 5
        brand:
          type: string
          nullable: true
          maxLength: 100
        size:
          type: string
          nullable: true
          maxLength: 50
        material:
          type: string
          nullable: true
          maxLength: 200
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        pattern:
          allOf:
          - $ref: '#/components/schemas/Pattern'
          nullable: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          nullable: true
        sellerNote:
          type: string
          nullable: true
          maxLength: 500
        language:
          type: string
          minLength: 1
        currency:
          type: string
          minLength: 1
          description: Reprices the item, and drops a custom price unless priceChosen
            is sent too.
        priceChoice:
          allOf:
          - $ref: '#/components/schemas/PriceChoice'
          nullable: true
          description: Overrides priceChosen.
        priceChosen:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        isStudioEnabled:
          type: boolean
        studioDisabledPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          description: Every photo whose own studio switch is off.
          maxItems: 60
        photoOrder:
          type: array
          items:
            type: string
            format: uuid
          description: The cover comes first. Photos that are not listed follow.
          maxItems: 60
        removedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
    Pattern:
      enum:
      - plain
      - striped
      - checked
      - floral
      - dotted
      - graphic
      - printed
      type: string
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
          nullable: true
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The photo's index in the seller's selection.
        isCover:
          type: boolean
          readOnly: true
        width:
          type: integer
          maximum: 32767
          minimum: 0
        height:
          type: integer
          maximum: 32767
          minimum: 0
        view:
          allOf:
          - $ref: '#/components/schemas/View'
          nullable: true
        studioStatus:
          $ref: '#/components/schemas/StudioStatus'
        studioSkipReason:
          allOf:
          - $ref: '#/components/schemas/StudioSkipReason'
          nullable: true
        isStudioEnabled:
          type: boolean
        isStudioShown:
          type: boolean
          description: Whether the seller sees, and a push must upload, the studio
            variant instead of the original.
      required:
      - batchId
      - height
      - id
      - isCover
      - isStudioEnabled
      - isStudioShown
      - itemId
      - order
      - studioSkipReason
      - studioStatus
      - view
      - width
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        batchId:
          type: string
          format: uuid
        order:
          type: integer
          maximum: 1000000
          minimum: 0
        capturedAt:
          type: string
          format: date-time
          nullable: true
        itemId:
          type: string
          format: uuid
          description: Appends the photo to this item, and reads its label.
      required:
      - batchId
      - file
      - order
    Plan:
      enum:
      - free
      - starter
      - pro
      - business
      type: string
    PlanCatalogue:
      type: object
      properties:
        plans:
          type: array
          items:
            $ref: '#/components/schemas/PlanOffer'
        currency:
          type: string
        trialDayCount:
          type: integer
        isPurchaseAvailable:
          type: boolean
          description: False when the server has no purchase verifier.
      required:
      - currency
      - isPurchaseAvailable
      - plans
      - trialDayCount
    PlanOffer:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/PaidPlan'
        monthlyGenerationCount:
          type: integer
        monthlyPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
        yearlyPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
      required:
      - id
      - monthlyGenerationCount
      - monthlyPrice
      - yearlyPrice
    PriceBasis:
      type: object
      properties:
        sampleCount:
          type: integer
          description: The listings of the item's category that the prices rest on.
        brand:
          type: string
          nullable: true
          description: The brand of those listings, or null for any brand.
        isRough:
          type: boolean
      required:
      - brand
      - isRough
      - sampleCount
    PriceChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          maxLength: 64
        oldPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        newPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        source:
          $ref: '#/components/schemas/PriceChangeSource'
        at:
          type: string
          format: date-time
          description: The time of the latest attempt.
        result:
          $ref: '#/components/schemas/PriceChangeResult'
      required:
      - at
      - id
      - listingId
      - newPrice
      - oldPrice
      - result
      - source
    PriceChangeReportRequest:
      type: object
      properties:
        isApplied:
          type: boolean
      required:
      - isApplied
    PriceChangeResult:
      enum:
      - pending
      - ok
      - failed
      type: string
    PriceChangeSource:
      enum:
      - bulk
      - like
      type: string
    PriceChoice:
      enum:
      - quick
      - fair
      - max
      type: string
    PriceRule:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listingId:
          type: string
          maxLength: 64
        enabled:
          type: boolean
        dropPercent:
          type: integer
          maximum: 32767
          minimum: 0
        floorPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        lastLikeCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The highest count since the rule was switched on.
        lastDropAt:
          type: string
          format: date-time
          nullable: true
        lastCheckedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - dropPercent
      - enabled
      - floorPrice
      - id
      - lastCheckedAt
      - lastDropAt
      - lastLikeCount
      - listingId
    PriceRuleEditRequest:
      type: object
      properties:
        enabled:
          type: boolean
        dropPercent:
          type: integer
          maximum: 30
          minimum: 5
        floorPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        likeCount:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The listing's live count.
      required:
      - dropPercent
      - enabled
      - floorPrice
      - likeCount
    PurchaseRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
    Push:
      type: object
      description: A push that is reserved and not yet reported.
      properties:
        id:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/PushOwner'
        leaseExpiresAt:
          type: string
          format: date-time
        isLeaseExpired:
          type: boolean
      required:
      - id
      - isLeaseExpired
      - leaseExpiresAt
      - owner
    PushOutcome:
      enum:
      - pushed
      - failed
      - cancelled
      type: string
    PushOwner:
      enum:
      - app
      - extension
      type: string
    PushReportRequest:
      type: object
      properties:
        pushId:
          type: string
          format: uuid
        outcome:
          $ref: '#/components/schemas/PushOutcome'
        marketplaceDraftId:
          type: string
          nullable: true
          maxLength: 200
        errorMessage:
          type: string
          nullable: true
          maxLength: 10000
      required:
      - outcome
      - pushId
    PushReservationRequest:
      type: object
      properties:
        pushId:
          type: string
          format: uuid
          description: Made by the client for each attempt. Repeating it renews the
            lease.
        currency:
          type: string
          minLength: 1
          description: The shop's currency.
      required:
      - currency
      - pushId
    Quota:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        limit:
          type: integer
          description: Pushes in total on Free; generations a month on a paid plan.
        remaining:
          type: integer
          description: What is left of `limit`.
        remainingGenerations:
          type: integer
          description: How many items can be generated now, on any plan.
        resetsAt:
          type: string
          format: date-time
          nullable: true
          description: Null on Free and during a trial.
      required:
      - limit
      - plan
      - remaining
      - remainingGenerations
      - resetsAt
    RecentReductions:
      type: object
      properties:
        listingIds:
          type: array
          items:
            type: string
      required:
      - listingIds
    Region:
      type: object
      description: A rectangle in fractions of the original photo's width and height.
      properties:
        left:
          type: number
          format: double
        top:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
        textQuarterTurns:
          type: integer
          default: 0
          description: The text's clockwise rotation, from 0 to 3.
      required:
      - height
      - left
      - textQuarterTurns
      - top
      - width
    Reply:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ReplyKind'
        text:
          type: string
        translation:
          type: string
          nullable: true
      required:
      - kind
      - text
      - translation
    ReplyKind:
      enum:
      - answer
      - accept
      - acceptBelowFloor
      - counterOffer
      - decline
      type: string
    ReplySuggestions:
      type: object
      properties:
        language:
          type: string
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
      required:
      - language
      - replies
    SavedSearch:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        keywords:
          type: string
          maxLength: 100
        brand:
          type: string
          nullable: true
          maxLength: 100
        size:
          type: string
          nullable: true
          maxLength: 50
        maxPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        enabled:
          type: boolean
        lastSeenItemId:
          type: string
          nullable: true
          maxLength: 64
        lastCheckedAt:
          type: string
          format: date-time
          nullable: true
        matches:
          type: array
          items:
            $ref: '#/components/schemas/SearchMatch'
      required:
      - brand
      - enabled
      - id
      - keywords
      - lastCheckedAt
      - lastSeenItemId
      - matches
      - maxPrice
      - size
    SavedSearchEditRequest:
      type: object
      properties:
        keywords:
          type: string
          maxLength: 100
        brand:
          type: string
          nullable: true
          maxLength: 100
        size:
          type: string
          nullable: true
          maxLength: 50
        maxPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        enabled:
          type: boolean
      required:
      - enabled
      - keywords
    SavedSearchUsage:
      type: object
      properties:
        count:
          type: integer
        limit:
          type: integer
      required:
      - count
      - limit
    SearchClaim:
      type: object
      properties:
        searches:
          type: array
          items:
            $ref: '#/components/schemas/ClaimedSearch'
      required:
      - searches
    SearchMatch:
      type: object
      properties:
        listingId:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,64}$
        title:
          type: string
          maxLength: 500
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        photoUrl:
          type: string
          nullable: true
          maxLength: 2000
        brand:
          type: string
          nullable: true
          maxLength: 200
        size:
          type: string
          nullable: true
          maxLength: 200
        listedAt:
          type: string
          format: date-time
      required:
      - brand
      - currency
      - listedAt
      - listingId
      - photoUrl
      - price
      - size
      - title
    SearchMatchRequest:
      type: object
      properties:
        listingId:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{1,64}$
        title:
          type: string
          maxLength: 500
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
        photoUrl:
          type: string
          nullable: true
          maxLength: 2000
        brand:
          type: string
          nullable: true
          maxLength: 200
        size:
          type: string
          nullable: true
          maxLength: 200
        listedAt:
          type: string
          format: date-time
      required:
      - currency
      - listedAt
      - listingId
      - price
    SearchResultsRequest:
      type: object
      properties:
        checkId:
          type: string
          format: uuid
        listings:
          type: array
          items:
            $ref: '#/components/schemas/SearchMatchRequest'
          description: The results that meet the search.
          maxItems: 200
      required:
      - checkId
      - listings
    Sender:
      enum:
      - buyer
      - seller
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
        isNewAccount:
          type: boolean
      required:
      - account
      - isNewAccount
      - token
    StudioSkipReason:
      enum:
      - noGarment
      - notWholeView
      - shapeGuard
      - colourGuard
      - failure
      type: string
    StudioStatus:
      enum:
      - none
      - pending
      - ready
      - skipped
      type: string
    ThreadListingRequest:
      type: object
      properties:
        availability:
          $ref: '#/components/schemas/Availability'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
        currency:
          type: string
          minLength: 1
        floorPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,5}(?:\.\d{0,2})?$
          nullable: true
        description:
          type: string
          maxLength: 2000
        brand:
          type: string
          nullable: true
          maxLength: 100
        size:
          type: string
          nullable: true
          maxLength: 100
        condition:
          type: string
          nullable: true
          maxLength: 100
      required:
      - availability
      - currency
      - price
    ThreadMessageRequest:
      type: object
      properties:
        sender:
          $ref: '#/components/schemas/Sender'
        text:
          type: string
          maxLength: 2000
        offerPrice:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
      required:
      - sender
    ThreadRequest:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ThreadMessageRequest'
          description: The latest messages, oldest first.
          maxItems: 10
        listing:
          allOf:
          - $ref: '#/components/schemas/ThreadListingRequest'
          nullable: true
          description: Null once the listing is deleted.
        sellerLanguage:
          type: string
          minLength: 1
          description: For translations, and for a buyer whose language is unclear.
      required:
      - listing
      - messages
      - sellerLanguage
    TrialRequest:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/PaidPlan'
        period:
          $ref: '#/components/schemas/BillingPeriod'
      required:
      - period
      - plan
    Usage:
      type: object
      properties:
        bulkPrice:
          $ref: '#/components/schemas/UsageCounter'
        likeDrop:
          $ref: '#/components/schemas/UsageCounter'
        replySend:
          $ref: '#/components/schemas/UsageCounter'
        alertCheck:
          $ref: '#/components/schemas/UsageCounter'
        savedSearches:
          $ref: '#/components/schemas/SavedSearchUsage'
      required:
      - alertCheck
      - bulkPrice
      - likeDrop
      - replySend
      - savedSearches
    UsageCounter:
      type: object
      properties:
        count:
          type: integer
          maximum: 2147483647
          minimum: 0
        limit:
          type: integer
          readOnly: true
        resetsAt:
          type: string
          format: date-time
      required:
      - count
      - limit
      - resetsAt
    View:
      enum:
      - whole
      - label
      - detail
      type: string
    BatchChangedEvent:
      type: object
      description: The batch's status or groups changed, or it was deleted.
      properties:
        type:
          type: string
          enum:
          - batchChanged
        batchId:
          type: string
          format: uuid
      required:
      - type
      - batchId
    ItemChangedEvent:
      type: object
      description: The item changed or was deleted, and with it the counts of its
        batch.
      properties:
        type:
          type: string
          enum:
          - itemChanged
        itemId:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
      required:
      - type
      - itemId
      - batchId
    PhotoAnalysedEvent:
      type: object
      description: The photo's analysis ended.
      properties:
        type:
          type: string
          enum:
          - photoAnalysed
        photoId:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
      required:
      - type
      - photoId
      - batchId
    QuotaChangedEvent:
      type: object
      description: The quota or the plan changed.
      properties:
        type:
          type: string
          enum:
          - quotaChanged
      required:
      - type
    ExtensionPairedEvent:
      type: object
      description: An extension redeemed the pairing code.
      properties:
        type:
          type: string
          enum:
          - extensionPaired
      required:
      - type
    ServerEvent:
      oneOf:
      - $ref: '#/components/schemas/BatchChangedEvent'
      - $ref: '#/components/schemas/ItemChangedEvent'
      - $ref: '#/components/schemas/PhotoAnalysedEvent'
      - $ref: '#/components/schemas/QuotaChangedEvent'
      - $ref: '#/components/schemas/ExtensionPairedEvent'
  securitySchemes:
    extensionTokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
