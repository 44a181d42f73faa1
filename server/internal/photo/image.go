package photo

import (
	"fmt"
	"image/jpeg"
	"io"

	"standfest/server/internal/domain"
)

const maxPixelCount = 40_000_000

// checkImage reads only the header, and leaves content at its start.
func checkImage(content io.ReadSeeker) (pixelCount int64, err error) {
	header, err := jpeg.DecodeConfig(content)
	pixelCount = int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, newFileError(domain.CodeInvalidImage, domain.FieldInvalid, "file is not a JPEG image")
	}
	if pixelCount > maxPixelCount {
		message := fmt.Sprintf("file has %d pixels; the limit is %d", pixelCount, maxPixelCount)
		return 0, newFileError(domain.CodeImageTooLarge, domain.FieldOutOfRange, message)
	}
	_, err = content.Seek(0, io.SeekStart)
	return pixelCount, err
}

func newFileError(code domain.ErrorCode, reason, message string) error {
	return &domain.Error{Code: code, Message: message, FieldErrors: domain.FieldErrors{"file": reason}}
}
