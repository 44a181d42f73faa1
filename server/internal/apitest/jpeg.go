package apitest

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"
)

// NewJPEG returns a grey gradient of that size.
func NewJPEG(width, height int) []byte {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	for index := range picture.Pix {
		picture.Pix[index] = uint8(index % width)
	}
	var content bytes.Buffer
	if err := jpeg.Encode(&content, picture, nil); err != nil {
		panic(fmt.Errorf("encode %d x %d JPEG: %w", width, height, err))
	}
	return content.Bytes()
}

// NewJPEGHeader returns a tiny image whose header claims that size.
func NewJPEGHeader(width, height uint16) []byte {
	content := NewJPEG(8, 8)
	const sizeOffset = 5
	size := content[bytes.Index(content, []byte{0xff, 0xc0})+sizeOffset:]
	binary.BigEndian.PutUint16(size, height)
	binary.BigEndian.PutUint16(size[2:], width)
	return content
}

// NewPaddedJPEG returns a valid image that trailing zeros bring to byteCount.
func NewPaddedJPEG(byteCount int) []byte {
	content := make([]byte, byteCount)
	copy(content, NewJPEG(8, 8))
	return content
}
