package httpapi

import (
	"errors"
	"fmt"
	"os"

	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
	"standfest/server/internal/photo"
	"standfest/server/internal/store"
)

var errPhotoTooLarge = &domain.Error{
	Code:        domain.CodePayloadTooLarge,
	Message:     fmt.Sprintf("file exceeds %d bytes", photo.MaxFileBytes),
	FieldErrors: domain.FieldErrors{"file": domain.FieldTooLong},
}

// UploadPhoto serves POST /photos. The file is durable before the row says so.
func (s *Server) UploadPhoto(c fiber.Ctx) error {
	fields, err := bindBody[struct {
		ClientID api.UUID `json:"client_id"`
		DefectID api.UUID `json:"defect_id"`
	}](c)
	if err != nil {
		return err
	}
	upload := store.PhotoUpload{PhotoID: fields.ClientID, DefectID: fields.DefectID, AuthorID: getCaller(c).UserID}
	if err := s.Store.CheckPhotoUpload(c.Context(), upload); err != nil {
		return err
	}
	file, err := s.saveUploadedFile(c, upload.PhotoID)
	if err != nil {
		return err
	}
	result, err := s.Store.CompletePhotoUpload(c.Context(), upload, file.ObjectKey, file.SHA256)
	if refusal, ok := errors.AsType[*domain.Error](err); ok && refusal.Code == domain.CodeClientIDConflict {
		// Only a conflict proves that no row names this file. After any other failure the commit may have happened.
		return errors.Join(err, s.Photos.Remove(file.ObjectKey))
	}
	if err != nil {
		return err
	}
	return sendPushResult(c, fiber.StatusCreated, upload.PhotoID, result)
}

func (s *Server) saveUploadedFile(c fiber.Ctx, photoID api.UUID) (photo.File, error) {
	header, err := c.FormFile("file")
	if err != nil {
		return photo.File{}, domain.FieldErrors{"file": domain.FieldRequired}.Err()
	}
	if header.Size > photo.MaxFileBytes {
		return photo.File{}, errPhotoTooLarge
	}
	content, err := header.Open()
	if err != nil {
		return photo.File{}, fmt.Errorf("open upload of photo %s: %w", photoID, err)
	}
	defer content.Close()
	return s.Photos.Save(photoID, content)
}

// GetPhoto serves GET /photos/{object_key}.
func (s *Server) GetPhoto(c fiber.Ctx, objectKey string, params api.GetPhotoParams) error {
	if !photo.IsObjectKey(objectKey) {
		return domain.Errorf(domain.CodeNotFound, "object_key is not a key that this server issues")
	}
	err := s.Store.CheckPhotoAccess(c.Context(), getCaller(c).UserID, objectKey)
	if err != nil {
		return err
	}
	var file *os.File
	if params.Thumbnail != nil && *params.Thumbnail {
		file, err = s.Photos.OpenThumbnail(c.Context(), objectKey)
	} else {
		file, err = s.Photos.Open(objectKey)
	}
	if err != nil {
		return err
	}
	info, err := file.Stat()
	if err != nil {
		return errors.Join(err, file.Close())
	}
	c.Set(fiber.HeaderContentType, "image/jpeg")
	// Fiber closes the file once it is sent.
	return c.SendStream(file, int(info.Size()))
}
