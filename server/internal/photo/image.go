package photo

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"standfest/server/internal/domain"
)

const maxPixelCount = 40_000_000

// readHeader refuses what is no JPEG or has too many pixels. It decodes no pixels, and leaves content at its start.
func readHeader(content io.ReadSeeker) (image.Config, error) {
	header, err := jpeg.DecodeConfig(content)
	if err != nil || countPixels(header) == 0 {
		return header, newFileError(domain.CodeInvalidImage, domain.FieldInvalid, "file is not a JPEG image")
	}
	if countPixels(header) > maxPixelCount {
		message := fmt.Sprintf("file has %d pixels; the limit is %d", countPixels(header), maxPixelCount)
		return header, newFileError(domain.CodeImageTooLarge, domain.FieldOutOfRange, message)
	}
	_, err = content.Seek(0, io.SeekStart)
	return header, err
}

// estimateDecodeBytes returns an upper bound for what jpeg.Decode allocates, and leaves content at its start.
func estimateDecodeBytes(content io.ReadSeeker) (int64, error) {
	const planeBytes, convertedBytes, coefficientBytes = 3, 8, 16
	header, err := readHeader(content)
	if err != nil {
		return 0, err
	}
	bytesPerPixel := int64(convertedBytes)
	if header.ColorModel == color.YCbCrModel || header.ColorModel == color.GrayModel {
		bytesPerPixel = planeBytes
	}
	if !isSequential(bufio.NewReader(content)) {
		bytesPerPixel += coefficientBytes
	}
	_, err = content.Seek(0, io.SeekStart)
	return countPixels(header) * bytesPerPixel, err
}

// isSequential is true only if well-formed segments lead to a sequential frame header. For a progressive image
// jpeg.Decode keeps all coefficients in memory, and image/jpeg does not tell the two apart beforehand.
func isSequential(content *bufio.Reader) bool {
	const (
		startOfImageBytes, lengthBytes         = 2, 2
		baselineFrame, extendedFrame           = 0xffc0, 0xffc1
		huffmanTable, quantizationTable        = 0xffc4, 0xffdb
		restartInterval                        = 0xffdd
		firstApplicationMarker, commentSegment = 0xffe0, 0xfffe
	)
	var segment struct{ Marker, Length uint16 }
	for skippedBytes := startOfImageBytes; ; skippedBytes = int(segment.Length) - lengthBytes {
		if _, err := content.Discard(skippedBytes); err != nil {
			return false
		}
		if err := binary.Read(content, binary.BigEndian, &segment); err != nil {
			return false
		}
		isTable := segment.Marker == huffmanTable || segment.Marker == quantizationTable || segment.Marker == restartInterval
		isMetadata := segment.Marker >= firstApplicationMarker && segment.Marker <= commentSegment
		if !isTable && !isMetadata {
			return segment.Marker == baselineFrame || segment.Marker == extendedFrame
		}
	}
}

func countPixels(header image.Config) int64 {
	return int64(header.Width) * int64(header.Height)
}

func newFileError(code domain.ErrorCode, reason, message string) error {
	return &domain.Error{Code: code, Message: message, FieldErrors: domain.FieldErrors{"file": reason}}
}
