package domain

import (
	"fmt"

	"github.com/google/uuid"

	"standfest/server/api"
)

const maxEvidencePhotos = 6

// ValidateNewDefect checks what the schema cannot express.
func ValidateNewDefect(defect api.NewDefect) error {
	fields := FieldErrors{}
	isYellow, hasDueDate := defect.Color == api.DefectColorYellow, defect.DueOn.GetOrEmpty() != ""
	fields.AddIf(isYellow && !hasDueDate, "due_on", FieldRequired)
	fields.AddIf(!isYellow && hasDueDate, "due_on", FieldInvalid)

	evidenceCount := 0
	for index, photo := range defect.Photos {
		fields.AddIf(photo.Kind == api.PhotoKindProof, fmt.Sprintf("photos.%d.kind", index), FieldInvalid)
		if photo.Kind == api.PhotoKindEvidence {
			evidenceCount++
		}
	}
	fields.AddIf(defect.Color == api.DefectColorRed && evidenceCount == 0, "photos", FieldRequired)
	fields.AddIf(evidenceCount > maxEvidencePhotos, "photos", FieldTooLong)
	addDuplicateErrors(fields, "photos.%d.client_id", defect.Photos,
		func(photo api.PhotoDeclaration) uuid.UUID { return photo.ClientID })
	addOriginalPhotoErrors(fields, defect.Photos)
	return fields.Err()
}

// addOriginalPhotoErrors requires that exactly one evidence photo names each original.
func addOriginalPhotoErrors(fields FieldErrors, photos []api.PhotoDeclaration) {
	unnamedIndexByID := map[uuid.UUID]int{}
	for index, photo := range photos {
		if photo.Kind == api.PhotoKindOriginal {
			unnamedIndexByID[photo.ClientID] = index
		}
	}
	for index, photo := range photos {
		if photo.OriginalPhotoID == nil {
			continue
		}
		_, isUnnamedOriginal := unnamedIndexByID[*photo.OriginalPhotoID]
		path := fmt.Sprintf("photos.%d.original_photo_id", index)
		fields.AddIf(photo.Kind != api.PhotoKindEvidence || !isUnnamedOriginal, path, FieldInvalid)
		delete(unnamedIndexByID, *photo.OriginalPhotoID)
	}
	for _, index := range unnamedIndexByID {
		fields[fmt.Sprintf("photos.%d.kind", index)] = FieldInvalid
	}
}

// ValidateDefectClosing checks what the schema cannot express.
func ValidateDefectClosing(closing api.DefectClosing) error {
	fields := FieldErrors{}
	if photo := closing.ProofPhoto; photo != nil {
		fields.AddIf(photo.Kind != api.PhotoKindProof, "proof_photo.kind", FieldInvalid)
		fields.AddIf(photo.OriginalPhotoID != nil, "proof_photo.original_photo_id", FieldInvalid)
	}
	return fields.Err()
}
