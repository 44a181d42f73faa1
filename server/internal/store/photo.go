package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// completeUploadStatement marks a pending photo as uploaded and re-versions its defect.
const completeUploadStatement = `
WITH photo AS (
  UPDATE photos SET upload_state = 'uploaded', object_key = ?, sha256 = ?
  WHERE id = ? AND defect_id = ? AND author_id = ? AND upload_state = 'pending' RETURNING defect_id
)
UPDATE defects SET version = ? WHERE id = (SELECT defect_id FROM photo)`

// Photo is declared with its defect or closing, and gets ObjectKey and SHA256 when its bytes arrive.
type Photo struct {
	ID              uuid.UUID
	DefectID        uuid.UUID
	Position        int
	Kind            api.PhotoKind
	TakenAt         time.Time
	OriginalPhotoID *uuid.UUID
	AuthorID        *uuid.UUID
	UploadState     api.PhotoUploadState
	ObjectKey       *string
	SHA256          *string `gorm:"column:sha256"`
}

// PhotoUpload names the declared photo that a file belongs to.
type PhotoUpload struct {
	PhotoID  uuid.UUID
	DefectID uuid.UUID
	AuthorID uuid.UUID
}

func (tx *SiteTransaction) declarePhotos(push Push, defectID uuid.UUID, firstPosition int, declarations ...api.PhotoDeclaration) error {
	if len(declarations) == 0 {
		return nil
	}
	photos := make([]Photo, len(declarations))
	for index, declaration := range declarations {
		photos[index] = Photo{
			ID: declaration.ClientID, DefectID: defectID, Position: firstPosition + index, Kind: declaration.Kind,
			TakenAt: tx.correctInstant(push, declaration.TakenAt), OriginalPhotoID: declaration.OriginalPhotoID,
			AuthorID: &push.Author.UserID, UploadState: api.PhotoUploadStatePending,
		}
	}
	return tx.insertRecords(photos)
}

func (tx *SiteTransaction) appendPhoto(push Push, defectID uuid.UUID, declaration api.PhotoDeclaration) error {
	var photoCount int64
	if err := tx.db.Model(&Photo{}).Where("defect_id = ?", defectID).Count(&photoCount).Error; err != nil {
		return fmt.Errorf("count photos of defect %s: %w", defectID, err)
	}
	return tx.declarePhotos(push, defectID, int(photoCount), declaration)
}

// selectVisiblePhotos limits a query to the photos on the sites of userID.
func selectVisiblePhotos(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Photo{}).Where(`EXISTS (SELECT FROM defects d JOIN site_members m USING (site_id)
		WHERE d.id = photos.defect_id AND m.user_id = ?) AND upload_state <> 'deleted'`, userID)
}

// CheckPhotoUpload refuses an upload before its file is written.
func (s *Store) CheckPhotoUpload(ctx context.Context, upload PhotoUpload) error {
	_, err := loadDeclaredPhoto(s.db.WithContext(ctx), upload)
	return err
}

func loadDeclaredPhoto(db *gorm.DB, upload PhotoUpload) (Photo, error) {
	var photo Photo
	err := selectVisiblePhotos(db, upload.AuthorID).Take(&photo, "id = ? AND defect_id = ?", upload.PhotoID, upload.DefectID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Photo{}, newNotFoundError("photo", upload.PhotoID)
	}
	if err != nil {
		return Photo{}, fmt.Errorf("load photo %s: %w", upload.PhotoID, err)
	}
	if getOrDefault(photo.AuthorID, uuid.Nil) != upload.AuthorID {
		return Photo{}, domain.Errorf(domain.CodeForbidden, "photo %s was declared by another member", upload.PhotoID)
	}
	return photo, nil
}

// CompletePhotoUpload records a file that is already durable. The same bytes again are a repeat.
func (s *Store) CompletePhotoUpload(ctx context.Context, upload PhotoUpload, objectKey, sha256 string) (PushResult, error) {
	err := s.runMemberTransaction(ctx, locateDefect(upload.DefectID), upload.AuthorID, func(tx *SiteTransaction) error {
		update := tx.db.Exec(completeUploadStatement, objectKey, sha256, upload.PhotoID, upload.DefectID, upload.AuthorID, tx.Version)
		if update.Error != nil {
			return fmt.Errorf("update photo %s: %w", upload.PhotoID, update.Error)
		}
		if update.RowsAffected == 1 {
			return nil
		}
		photo, err := loadDeclaredPhoto(tx.db, upload)
		if err != nil {
			return err
		}
		if getOrDefault(photo.SHA256, "") != sha256 {
			return domain.Errorf(domain.CodeClientIDConflict, "photo %s was uploaded with different content", photo.ID)
		}
		return errRepeatedPush
	})
	return s.completePush(ctx, err, selectDocument("photo_documents", upload.PhotoID))
}

// CheckPhotoAccess refuses unless objectKey is a stored photo on a site of userID.
func (s *Store) CheckPhotoAccess(ctx context.Context, userID uuid.UUID, objectKey string) error {
	var photoCount int64
	if err := selectVisiblePhotos(s.db.WithContext(ctx), userID).Where("object_key = ?", objectKey).Count(&photoCount).Error; err != nil {
		return fmt.Errorf("look up photo %q: %w", objectKey, err)
	}
	if photoCount == 0 {
		return domain.Errorf(domain.CodeNotFound, "object_key does not exist on the caller's sites")
	}
	return nil
}
